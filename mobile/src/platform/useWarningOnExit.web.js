import { useEffect } from 'react';

/** Has the browser ask before a reload, or leaving the page, would lose what is typed. */
export function useWarningOnExit(dirty) {
  useEffect(() => {
    if (!dirty) return undefined;
    const warn = (event) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [dirty]);
}

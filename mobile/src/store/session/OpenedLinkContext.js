import { createContext, useContext, useEffect, useMemo, useState } from 'react';

import { clearOpenedLink, readOpenedLink, watchOpenedLinks } from '../../platform/openedLink';
import { canChooseServer } from '../../platform/serverAddress';
import { linkIn } from '../../words/links';
import { useSession } from './SessionContext';

const OpenedLinkContext = createContext(null);

/** Keeps an opened or pasted link through choosing a server and signing up, until it is used or turned down. */
export function OpenedLinkProvider({ children }) {
  const { server } = useSession();
  const [held, setHeld] = useState(() => linkIn(readOpenedLink()));
  useEffect(() => watchOpenedLinks((url) => setHeld((before) => linkIn(url) ?? before)), []);

  const actions = useMemo(
    () => ({
      keep: setHeld,
      forget() {
        setHeld(null);
        clearOpenedLink();
      },
    }),
    [],
  );
  const link = useMemo(() => {
    const isElsewhere = (other) =>
      canChooseServer && Boolean(other?.address) && other.address !== server?.address;
    // A code is never shown to a server other than its own.
    const codeOf = (kind) => (held?.kind === kind && !isElsewhere(held) ? held.code : '');
    return {
      ...actions,
      code: codeOf('join'),
      signInCode: codeOf('recover'),
      otherServer: isElsewhere(held) ? held.address : null,
      noticePasted(text) {
        if (isElsewhere(linkIn(text))) setHeld(linkIn(text));
      },
    };
  }, [actions, held, server?.address]);
  return <OpenedLinkContext value={link}>{children}</OpenedLinkContext>;
}

/**
 * `code` is the link's invite code and `signInCode` its sign-in code, each '' when there is none.
 * While the link is for another server, both are '' and `otherServer` is that one's address.
 * `keep(link)` holds a link, `noticePasted(text)` one for another server, and `forget()` lets go.
 */
export const useOpenedLink = () => useContext(OpenedLinkContext);

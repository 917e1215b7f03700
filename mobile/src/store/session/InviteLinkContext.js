import { createContext, useContext, useEffect, useMemo, useState } from 'react';

import { clearOpenedLink, readOpenedLink, watchOpenedLinks } from '../../platform/openedLink';
import { codeInLink } from '../../words/invites';

const InviteLinkContext = createContext(null);

/** Keeps the code of an opened invite link through signing up, until it is used or turned down. */
export function InviteLinkProvider({ children }) {
  const [code, setCode] = useState(() => codeInLink(readOpenedLink()));
  useEffect(() => watchOpenedLinks((url) => setCode((held) => codeInLink(url) || held)), []);

  const link = useMemo(
    () => ({
      code,
      keep: setCode,
      forget() {
        setCode('');
        clearOpenedLink();
      },
    }),
    [code],
  );
  return <InviteLinkContext value={link}>{children}</InviteLinkContext>;
}

/** `{code, keep(code), forget()}`. The code is '' when there is none. */
export const useInviteLink = () => useContext(InviteLinkContext);

import { lazy } from 'react';

import { Deferred } from '../components/ui/basics';
import { readOpenedLink } from '../platform/openedLink';
import { loadSharedCode } from '../platform/sharedCode';
import SignInScreen from '../screens/entry/SignInScreen';
import { OpenedLinkProvider } from '../store/session/OpenedLinkContext';
import { useSession } from '../store/session/SessionContext';
import { linkIn } from '../words/links';

const importSignedIn = () => loadSharedCode().then(() => import('./SignedIn'));
const SignedIn = lazy(importSignedIn);
// If this fails, `lazy` tries again and shows why.
const fetchAhead = () => void importSignedIn().catch(() => {});

// A link is often a first visit, on a weak signal. There the rest waits until the form is in use.
if (!linkIn(readOpenedLink())) fetchAhead();

export default function Root() {
  const { phase, user } = useSession();
  return (
    <OpenedLinkProvider>
      {phase === 'signed_out' && <SignInScreen onUse={fetchAhead} />}
      {user && (
        <Deferred>
          <SignedIn />
        </Deferred>
      )}
    </OpenedLinkProvider>
  );
}

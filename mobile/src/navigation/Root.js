import { lazy, useState } from 'react';

import { Deferred, Spinner, Starting } from '../components/ui/basics';
import { loadSharedCode } from '../platform/laterCode';
import { readOpenedLink } from '../platform/openedLink';
import SignInScreen from '../screens/entry/SignInScreen';
import { OpenedLinkProvider } from '../store/session/OpenedLinkContext';
import { useSession } from '../store/session/SessionContext';
import { linkIn } from '../words/links';

let imported = null;

async function importSignedIn() {
  await loadSharedCode();
  imported = await import('./SignedIn');
  return imported;
}

const LazySignedIn = lazy(importSignedIn);
// If this fails, `lazy` tries again and shows why.
const fetchAhead = () => void importSignedIn().catch(() => {});

// A link is often a first visit, on a weak signal. There the rest waits until the form is in use.
if (!linkIn(readOpenedLink())) fetchAhead();

/** `lazy` draws a spinner first even when the code is here already, as it is at most launches. */
function SignedIn() {
  const [Ready] = useState(() => imported?.default);
  if (Ready) return <Ready />;
  return (
    <Deferred
      fallback={
        <Starting>
          <Spinner />
        </Starting>
      }
    >
      <LazySignedIn />
    </Deferred>
  );
}

export default function Root() {
  const { phase, user } = useSession();
  return (
    <OpenedLinkProvider>
      {phase === 'loading' && <Starting />}
      {phase === 'signed_out' && <SignInScreen onUse={fetchAhead} />}
      {user && <SignedIn />}
    </OpenedLinkProvider>
  );
}

import { lazy, Suspense } from 'react';

import { Spinner } from '../components/ui';
import SignInScreen from '../screens/entry/SignInScreen';
import { InviteLinkProvider } from '../store/InviteLinkContext';
import { useSession } from '../store/SessionContext';
import TeamNavigator from './TeamNavigator';

const JoinOrCreateScreen = lazy(() => import('../screens/entry/JoinOrCreateScreen'));

export default function Root() {
  const { phase, member, org } = useSession();
  return (
    <InviteLinkProvider>
      <Suspense fallback={<Spinner />}>
        {phase === 'signed_out' && <SignInScreen />}
        {phase === 'no_team' && <JoinOrCreateScreen />}
        {phase === 'ready' && <TeamNavigator key={member.id} member={member} org={org} />}
      </Suspense>
    </InviteLinkProvider>
  );
}

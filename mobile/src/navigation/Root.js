import { lazy } from 'react';

import { Deferred } from '../components/ui';
import SignInScreen from '../screens/entry/SignInScreen';
import { InviteLinkProvider } from '../store/session/InviteLinkContext';
import { useSession } from '../store/session/SessionContext';
import TeamNavigator from './TeamNavigator';

const JoinOrCreateScreen = lazy(() => import('../screens/entry/JoinOrCreateScreen'));

export default function Root() {
  const { phase, member, org } = useSession();
  return (
    <InviteLinkProvider>
      {phase === 'signed_out' && <SignInScreen />}
      {phase === 'no_team' && (
        <Deferred>
          <JoinOrCreateScreen />
        </Deferred>
      )}
      {phase === 'ready' && <TeamNavigator key={member.id} member={member} org={org} />}
    </InviteLinkProvider>
  );
}

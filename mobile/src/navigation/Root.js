import { lazy } from 'react';

import { Deferred } from '../components/ui';
import SignInScreen from '../screens/entry/SignInScreen';
import { OpenedLinkProvider } from '../store/session/OpenedLinkContext';
import { useSession } from '../store/session/SessionContext';
import SignOutForLink from './SignOutForLink';
import TeamNavigator from './TeamNavigator';

const JoinOrCreateScreen = lazy(() => import('../screens/entry/JoinOrCreateScreen'));

export default function Root() {
  const { phase, user, member, org } = useSession();
  return (
    <OpenedLinkProvider>
      {phase === 'signed_out' && <SignInScreen />}
      {phase === 'no_team' && (
        <Deferred>
          <JoinOrCreateScreen />
        </Deferred>
      )}
      {phase === 'ready' && <TeamNavigator key={member.id} member={member} org={org} />}
      {user && <SignOutForLink />}
    </OpenedLinkProvider>
  );
}

import JoinOrCreateScreen from '../screens/entry/JoinOrCreateScreen';
import { useSession } from '../store/session/SessionContext';
import SignOutForLink from './SignOutForLink';
import TeamNavigator from './TeamNavigator';

export default function SignedIn() {
  const { member, org } = useSession();
  return (
    <>
      {member ? (
        <TeamNavigator key={member.id} member={member} org={org} />
      ) : (
        <JoinOrCreateScreen />
      )}
      <SignOutForLink />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { toast } from '../components/ui';
import { useCanChangeTeam } from '../store/online/useCanChangeTeam';
import { useInviteLink } from '../store/session/InviteLinkContext';
import { useSession } from '../store/session/SessionContext';

/** Answers an invite link opened by someone who has a team already. Most of them just want Home. */
export default function InviteLinkOpener() {
  const navigation = useNavigation();
  const { org } = useSession();
  const { forget } = useInviteLink();
  const canChangeTeam = useCanChangeTeam();

  useEffect(() => {
    if (canChangeTeam) navigation.navigate('JoinTeam');
    if (canChangeTeam === false) {
      toast(`You are already in ${org.name}`);
      forget();
    }
  }, [canChangeTeam, navigation, org.name, forget]);

  return null;
}

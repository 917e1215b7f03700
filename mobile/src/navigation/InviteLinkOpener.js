import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { toast } from '../components/ui';
import { useInviteLink } from '../store/InviteLinkContext';
import { useSession } from '../store/SessionContext';
import { useCanChangeTeam } from '../store/useCanChangeTeam';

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

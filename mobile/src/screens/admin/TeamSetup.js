import { useIsFocused, useNavigation } from '@react-navigation/native';
import { isOwner } from '@team-attendance/rules';

import { Button, Card, ListRow } from '../../components/ui';
import { useCanChangeTeam } from '../../store/online/useCanChangeTeam';
import { useMembers } from '../../store/online/useMembers';
import { useSession } from '../../store/session/SessionContext';

const DONE = { icon: 'checkmark-circle', tone: 'green', detail: 'Done' };

/** Leads a new owner to a first site and a first crew member. Draws nothing for anyone else. */
export default function TeamSetup() {
  const navigation = useNavigation();
  const { member, sites } = useSession();
  const members = useMembers({
    enabled: (query) => isOwner(member) && !(query.state.data?.length > 1),
    subscribed: useIsFocused(),
  });
  const canChangeTeam = useCanChangeTeam();
  const hasSite = sites.length > 0;
  const hasCrew = members.data?.length > 1;
  if (!isOwner(member) || !members.data || (hasSite && hasCrew)) return null;

  return (
    <Card title="Set up your team" icon="flag">
      <ListRow
        flat
        title="Add a site"
        detail="Hours are totalled for each one"
        icon="location"
        {...(hasSite && DONE)}
        onPress={() => navigation.navigate('Sites', { adding: !hasSite })}
      />
      <ListRow
        flat
        title="Invite your crew"
        detail="One code works for everyone"
        icon="person-add"
        {...(hasCrew && DONE)}
        onPress={() => navigation.navigate('Invites')}
      />
      {canChangeTeam && !hasSite && (
        <Button
          variant="quiet"
          title="I meant to join a team"
          onPress={() => navigation.navigate('JoinTeam')}
        />
      )}
    </Card>
  );
}

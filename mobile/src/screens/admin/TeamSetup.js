import { t } from '@lingui/core/macro';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { DAY, DEFAULT_SETTINGS, isOwner } from '@team-attendance/rules';

import { Button, Card, ListRow } from '../../components/ui';
import { useEngineState } from '../../store/offline/useEngineState';
import { useCanChangeTeam } from '../../store/online/useCanChangeTeam';
import { useMembers } from '../../store/online/useMembers';
import { useSession } from '../../store/session/SessionContext';
import { formatClock } from '../../words/format';

const ASKS_FOR_HOURS = 7 * DAY;

const hasOwnHours = (org) =>
  ['stdStart', 'stdEnd', 'weeklyOvertimeHours', 'payPeriod', 'closingDay'].some(
    (name) => org[name] !== DEFAULT_SETTINGS[name],
  );

/** Leads a new owner to their hours, a first site and a first crew member. Draws nothing for anyone else. */
export default function TeamSetup() {
  const navigation = useNavigation();
  const { member, org, sites } = useSession();
  const hasSaved = useEngineState(({ prefs }) => prefs.settingsSavedFor === org.id);
  const members = useMembers({
    enabled: (query) => isOwner(member) && !(query.state.data?.length > 1),
    subscribed: useIsFocused(),
  });
  const canChangeTeam = useCanChangeTeam();
  const hasSite = sites.length > 0;
  const hasCrew = members.data?.length > 1;
  const hasHours = hasSaved || hasOwnHours(org);
  const wantsHours = !hasHours && Date.now() - Date.parse(org.createdAt) < ASKS_FOR_HOURS;
  if (!isOwner(member) || !members.data || (hasSite && hasCrew && !wantsHours)) return null;

  const done = {
    icon: 'checkmark-circle',
    tone: 'green',
    detail: t({ message: 'Done', context: 'a finished step' }),
  };
  const endTime = formatClock(DEFAULT_SETTINGS.stdEnd);
  return (
    <Card title={t`Set up your team`} icon="flag">
      <ListRow
        flat
        title={t`How often do you pay?`}
        detail={t`Now every month, with overtime after ${endTime}`}
        icon="time"
        {...(hasHours && done)}
        onPress={() => navigation.navigate('TeamSettings')}
      />
      <ListRow
        flat
        title={t`Add a site`}
        detail={t`Hours are totalled for each one`}
        icon="location"
        {...(hasSite && done)}
        onPress={() => navigation.navigate('Sites', { adding: !hasSite })}
      />
      <ListRow
        flat
        title={t`Invite your crew`}
        detail={t`One code works for everyone`}
        icon="person-add"
        {...(hasCrew && done)}
        onPress={() => navigation.navigate('Invites')}
      />
      {canChangeTeam && !hasSite && (
        <Button
          variant="quiet"
          title={t`I meant to join a team`}
          onPress={() => navigation.navigate('JoinTeam')}
        />
      )}
    </Card>
  );
}

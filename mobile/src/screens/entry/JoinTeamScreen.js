import { isOnTheClock } from '@team-attendance/rules';
import { useEffect } from 'react';

import JoinCard from '../../components/entry/JoinCard';
import { Banner, confirm, EmptyState, Screen, toast } from '../../components/ui';
import { useOutbox } from '../../store/offline/useOutbox';
import { useOwnStatus } from '../../store/offline/useOwnTime';
import { useInviteLink } from '../../store/session/InviteLinkContext';
import { useSession } from '../../store/session/SessionContext';
import { useJoinForm } from './useJoinForm';

/** For a deactivated member, and for someone who created a team when they meant to join one. */
export default function JoinTeamScreen({ navigation }) {
  const { member, org, discardTeam } = useSession();
  const { status, overdueSince } = useOwnStatus();
  const { waiting } = useOutbox();
  const link = useInviteLink();
  const { form, join } = useJoinForm(member.displayName);

  useEffect(() => navigation.addListener('beforeRemove', link.forget), [navigation, link.forget]);

  async function replaceTeam(values) {
    const agreed = await confirm({
      title: `Discard ${org.name}?`,
      text: 'An account is in one team at a time. Its sites and settings will be deleted.',
      confirmTitle: 'Discard and join',
      danger: true,
    });
    if (!agreed) return;
    await discardTeam();
    // This screen has gone with the team, so a failure is handed to Join or Create.
    await join(values).catch((error) => {
      link.keep(values.code);
      toast(error.message, 'red');
    });
  }

  async function joinInstead(values) {
    try {
      await join(values);
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      // The server checks the code first, so no team is discarded for a mistyped one.
      if (error.code !== 'already_in_team') throw error;
      await replaceTeam(values);
    }
  }

  // After leaving, nobody could close this shift from the phone or see what is still unsent.
  if (isOnTheClock({ status }) || overdueSince || waiting.length > 0) {
    return (
      <Screen>
        <EmptyState
          icon="time-outline"
          title="Finish here first"
          text={`Clock out of ${org.name} and let everything be sent. Then you can join another team.`}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <Banner
        text={
          member.active
            ? `Created ${org.name} by mistake? Joining another team discards it.`
            : `Your hours with ${org.name} are kept.`
        }
      />
      <JoinCard form={form} onJoin={joinInstead} />
    </Screen>
  );
}

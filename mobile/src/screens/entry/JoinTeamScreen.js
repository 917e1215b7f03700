import { useEffect } from 'react';

import JoinCard from '../../components/entry/JoinCard';
import { Banner, confirm, Screen, toast } from '../../components/ui';
import { useInviteLink } from '../../store/InviteLinkContext';
import { useSession } from '../../store/SessionContext';
import { useJoinForm } from './useJoinForm';

/** For a deactivated member, and for someone who created a team when they meant to join one. */
export default function JoinTeamScreen({ navigation }) {
  const { member, org, discardTeam } = useSession();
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

  return (
    <Screen>
      <Banner
        text={
          member.active
            ? `Created ${org.name} by mistake? Joining another team discards it.`
            : `Your hours with ${org.name} are kept. If you are still on the clock, clock out first.`
        }
      />
      <JoinCard form={form} onJoin={joinInstead} />
    </Screen>
  );
}

import { t } from '@lingui/core/macro';
import { useEffect } from 'react';

import JoinCard from '../../components/entry/JoinCard';
import { Banner, confirm, EmptyState, explainFailure, Screen, toast } from '../../components/ui';
import { useOpenedLink } from '../../store/session/OpenedLinkContext';
import { useSession } from '../../store/session/SessionContext';
import { leavingQuestion } from '../../words/leaving';
import { useFinishFirst } from './useFinishFirst';
import { useJoinForm } from './useJoinForm';
import { useWayOut } from './useWayOut';
import WaysIn from './WaysIn';

/** Moves to another team. An account is in one at a time, so an active member leaves theirs on the way. */
export default function JoinTeamScreen({ navigation }) {
  const { member, org, leaveTeam, discardTeam } = useSession();
  const teamName = org.name;
  const checkWayOut = useWayOut();
  const unfinished = useFinishFirst();
  const link = useOpenedLink();
  const joining = useJoinForm(member.displayName);
  const { onJoin: join, preview } = joining;

  useEffect(() => navigation.addListener('beforeRemove', link.forget), [navigation, link.forget]);

  async function discardAndJoin(values) {
    const agreed = await confirm({
      title: t`Discard ${teamName}?`,
      text: t`It has no punches and nobody else. Its sites and settings will be deleted.`,
      confirmTitle: t`Discard and join`,
      danger: true,
    });
    if (!agreed) return;
    await discardTeam();
    // This screen has gone with the team, so a failure is handed to Join or Create.
    await join(values).catch((error) => {
      link.keep({ kind: 'join', code: values.code });
      toast(explainFailure(error), 'red');
    });
  }

  async function leaveAndJoin(values, isLastOwner) {
    if (!(await confirm({ ...leavingQuestion(org, isLastOwner), confirmTitle: t`Leave and join` })))
      return;
    await leaveTeam();
    await join(values);
  }

  async function joinInstead(values) {
    try {
      await join(values);
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      // The server checks the code first, so no team is left for a mistyped one.
      if (error.code !== 'already_in_team') throw error;
      const account = await checkWayOut('leave');
      if (account?.canDiscardTeam) await discardAndJoin(values);
      else if (account) await leaveAndJoin(values, account.isLastOwner);
    }
  }

  if (unfinished) {
    const otherTeam = preview.data?.teamName;
    const next = otherTeam
      ? t`Then you can join ${otherTeam}.`
      : t`Then you can join another team.`;
    return (
      <Screen>
        <EmptyState
          icon="time-outline"
          title={unfinished.title}
          text={`${unfinished.text} ${next}`}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <Banner
        text={
          member.active
            ? t`You are in ${teamName}. An account is in one team at a time, so joining another leaves it.`
            : t`${teamName} keeps your hours. Once you are in another team, this app shows only that one’s.`
        }
      />
      {member.active ? (
        <JoinCard {...joining} onJoin={joinInstead} />
      ) : (
        <WaysIn joining={joining} />
      )}
    </Screen>
  );
}

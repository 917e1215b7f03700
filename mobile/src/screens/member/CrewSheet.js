import { t } from '@lingui/core/macro';
import { isOnTheClock } from '@team-attendance/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import CrewList from '../../components/home/CrewList';
import { Button, explainFailure, Row, SwitchRow, toast } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useCrew } from '../../store/offline/useCrew';
import { useNames } from '../../store/offline/useNames';
import { useOwnStatus } from '../../store/offline/useOwnTime';
import { useSession } from '../../store/session/SessionContext';
import { toggled } from '../../utils/toggled';
import { withCount } from '../../words/crew';
import { formatTime } from '../../words/format';
import { statusWords } from '../../words/punches';
import CrewPersonSheet from './CrewPersonSheet';
import CrewTimeSheet from './CrewTimeSheet';

const idsOf = (people) => people.map(({ memberId }) => memberId);
const among = (people) => (person) => idsOf(people).includes(person.memberId);

function WaysToJoin({ count, startTime, onJoin, onJoinFromStart, onOtherTime }) {
  const other = { grow: true, variant: 'secondary' };
  return (
    <View style={styles.ways}>
      <Button title={withCount(t`Add now`, count)} onPress={onJoin} />
      <Row gap={spacing.sm}>
        <Button
          {...other}
          title={t({ message: `From ${startTime}`, comment: 'Button: add people from this time' })}
          onPress={onJoinFromStart}
        />
        <Button {...other} title={t`Another time`} onPress={onOtherTime} />
      </Row>
    </View>
  );
}

/**
 * Before a shift, a tick chooses someone for it. During one, those ticked are then added from a time,
 * and those already on the clock by the lead's hand open their ways of leaving.
 */
function Crew({ crew, actions, onClose }) {
  const { member, calendar } = useSession();
  const { siteOf } = useNames();
  const { status, siteId } = useOwnStatus();
  const [ticked, setTicked] = useState([]);
  // A quick second tick must build on the first, which may still be on its way to the disk.
  const [saving, setSaving] = useState(null);
  const [opened, setOpened] = useState(null);
  const [asking, setAsking] = useState(null);
  const { people, companions, lastCrew, stillOn, withMe, isUnderWay, startedAt } = crew;
  const me = { memberId: member.id, displayName: member.displayName, status, siteId, isMe: true };
  const savedIds = [...idsOf(companions), ...(withMe ? [member.id] : [])];
  const chosenIds = isUnderWay ? ticked : (saving ?? savedIds);

  function choose(ids) {
    if (isUnderWay) return setTicked(ids);
    const others = ids.filter((id) => id !== member.id);
    setSaving(ids);
    return crew
      .choose(others, { withMe: ids.includes(member.id) })
      .catch((error) => toast(explainFailure(error), 'red'))
      .finally(() => setSaving((latest) => (latest === ids ? null : latest)));
  }

  function joinAtOnce(at) {
    onClose();
    actions.report(crew.join(ticked, { at })).catch(actions.showFailure);
  }

  async function saveTime(at) {
    const move = asking.isLeaving ? crew.leave : crew.join;
    await actions.report(move(idsOf(asking.people), { at }));
    onClose();
  }

  function described(person) {
    const where = isOnTheClock(person) && person.siteId && siteOf(person.siteId).name;
    const doing = person.status !== 'not_started' && statusWords()[person.status];
    const detail = [person.isMe && t`You`, doing, where].filter(Boolean).join(' · ');
    return { ...person, detail: detail || (among(stillOn)(person) && t`No clock-out`) };
  }
  const toOpen = (person) => ({
    ...described(person),
    onPress: () => setOpened(described(person)),
  });
  const toTick = (person) => ({
    ...described(person),
    isChecked: chosenIds.includes(person.memberId),
    onPress: () => choose(toggled(chosenIds, person.memberId)),
  });

  const along = isUnderWay ? companions : [];
  const isFree = (person) => !among([...along, ...stillOn])(person);
  const last = lastCrew.filter(isFree);
  const hasCompany = companions.length > 0;
  const groups = [
    {
      title: t`Still on the clock`,
      people: stillOn.map(toOpen),
      action: stillOn.length > 1 && {
        title: t`They all finished earlier`,
        onPress: () => setAsking({ people: stillOn, isLeaving: true }),
      },
    },
    {
      title: t`With you`,
      people: [...along, ...(along.length > 0 && withMe ? [me] : [])].map(toOpen),
    },
    {
      title: t`Last crew`,
      people: last.map(toTick),
      action: last.length > 1 && {
        title: t`Tick them all`,
        onPress: () => choose([...new Set([...chosenIds, ...idsOf(last)])]),
      },
    },
    {
      title: (hasCompany && isUnderWay) || last.length + stillOn.length > 0 ? t`Others` : null,
      people: [...(isUnderWay && !withMe ? [me] : []), ...people]
        .filter((person) => isFree(person) && !among(last)(person))
        .map(toTick),
    },
  ];

  const footer = isUnderWay ? (
    ticked.length > 0 && (
      <WaysToJoin
        count={ticked.length}
        startTime={formatTime(startedAt, calendar)}
        onJoin={() => joinAtOnce()}
        onJoinFromStart={() => joinAtOnce(startedAt)}
        onOtherTime={() =>
          setAsking({ people: [...people, me].filter(({ memberId }) => ticked.includes(memberId)) })
        }
      />
    )
  ) : (
    <View style={styles.ways}>
      {hasCompany && (
        <SwitchRow
          title={t`Clock me in too`}
          value={withMe}
          onChange={() => choose(toggled(chosenIds, member.id))}
        />
      )}
      <Button title={t`Done`} onPress={onClose} />
    </View>
  );

  return (
    <CrewList {...{ groups, footer, onClose }}>
      {opened && (
        <CrewPersonSheet
          {...{ crew, actions }}
          person={opened}
          onDone={onClose}
          onClose={() => setOpened(null)}
        />
      )}
      {asking && (
        <CrewTimeSheet
          {...asking}
          startedAt={startedAt}
          onSave={saveTime}
          onClose={() => setAsking(null)}
        />
      )}
    </CrewList>
  );
}

/** Draws nothing once the right to lead has ended. */
export default function CrewSheet(props) {
  const crew = useCrew();
  return crew && <Crew crew={crew} {...props} />;
}

const styles = StyleSheet.create({
  ways: { flex: 1, gap: spacing.sm },
});

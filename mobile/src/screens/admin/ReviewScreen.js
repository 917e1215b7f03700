import { plural, t } from '@lingui/core/macro';
import { isSmallStake, mayVouchFor, SMALL_STAKE_MIN } from '@team-attendance/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import DateTile from '../../components/history/DateTile';
import SmallEntries from '../../components/review/SmallEntries';
import StakeLines from '../../components/review/StakeLines';
import {
  Button,
  confirm,
  EmptyState,
  Heading,
  ListRow,
  ListScreen,
  toast,
  useAction,
  useRoom,
} from '../../components/ui';
import { colors, spacing, surfaces } from '../../constants/theme';
import { keyOfDay as keyOf, reviewRowsOf } from '../../store/days/reviewRows';
import { acceptableCauses, useAnswers, useReview } from '../../store/days/useReview';
import { useMemberNames } from '../../store/online/useMembers';
import { useSession } from '../../store/session/SessionContext';
import { titleOfFlag } from '../../words/flagKinds';
import { formatDate, formatDuration } from '../../words/format';
import { describeAdded, describeStakes, describeUnpaid } from '../../words/stakes';
import DayRequest from '../member/DayRequest';
import MisplacedSites from './MisplacedSites';

const MAX_NAMED = 5;

/** A request that is changed, or answered on a day that stays flagged, moves the buttons too. */
const shapeOf = ({ key, day }) => [key, ...(day?.requests ?? []).map(({ id }) => id)].join();

/** What accepting these days comes to, with each that is not small by name. */
function describeAccepting(days, nameOf, calendar) {
  const stakes = days.flatMap((day) => day.stakes);
  const large = days.filter((day) => !isSmallStake(day.stakes));
  const more = large.length - MAX_NAMED;
  const lineOf = ({ memberId, displayName, date, flags, stakes: own }) =>
    [
      `${nameOf(memberId, displayName)}, ${formatDate(date, 'monthDay')}`,
      ...flags.map(titleOfFlag),
      describeStakes(own, calendar, date),
    ].join(' · ');
  return [
    [t`The hours stay as they are.`, describeAdded(stakes), describeUnpaid(stakes)]
      .filter(Boolean)
      .join(' '),
    ...large.slice(0, MAX_NAMED).map(lineOf),
    more > 0 &&
      plural(more, {
        one: 'And # more that is not small.',
        other: 'And # more that are not small.',
      }),
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** What stands under the heading, when `listed` of `count` days are shown. */
function describeList({ listed, count, isTicking }) {
  const limit = formatDuration(SMALL_STAKE_MIN);
  if (isTicking) return t`Tap the days to accept. Small is ${limit} or less.`;
  return [
    t`Requests come first, then the largest.`,
    count > listed &&
      plural(listed, { one: 'The newest one is listed.', other: 'The newest # are listed.' }),
  ]
    .filter(Boolean)
    .join(' ');
}

export default function ReviewScreen({ navigation }) {
  const { member, calendar } = useSession();
  const query = useReview();
  const nameOf = useMemberNames();
  const answers = useAnswers();
  const { isNarrow } = useRoom();
  // Each day as it was when it was ticked, so that a cause which arises later is not accepted unseen.
  const [ticked, setTicked] = useState(null);
  const [showsSmall, setShowsSmall] = useState(false);
  const { days = [], count } = query.data ?? {};

  // A request may mend the very flag that would be accepted, so it is answered first.
  const isAcceptable = (day) =>
    mayVouchFor(member, day.memberId) &&
    !day.flags.includes('fix_requested') &&
    acceptableCauses(day).length > 0;
  const acceptable = days.filter(isAcceptable);
  const chosen = acceptable.map((day) => ticked?.[keyOf(day)]).filter(Boolean);
  const toggle = (day) => setTicked({ ...ticked, [keyOf(day)]: ticked[keyOf(day)] ? null : day });
  const small = acceptable.filter(({ stakes }) => isSmallStake(stakes));
  const tickSmall = () =>
    setTicked({ ...ticked, ...Object.fromEntries(small.map((day) => [keyOf(day), day])) });
  const isOpen = showsSmall || Boolean(ticked);
  const rows = reviewRowsOf(days, { isAcceptable, isOpen });

  async function accept(list) {
    const dayCount = list.length;
    const agreed = await confirm({
      title: plural(dayCount, { one: 'Accept # day?', other: 'Accept # days?' }),
      text: describeAccepting(list, nameOf, calendar),
      confirmTitle: t`Accept`,
      danger: list.some(({ stakes }) => !isSmallStake(stakes)),
    });
    if (!agreed) return;
    const changed = await answers.accept(list);
    setTicked(null);
    if (changed > 0) {
      toast(
        plural(changed, {
          one: '# day changed meanwhile. Look again.',
          other: '# days changed meanwhile. Look again.',
        }),
        'red',
      );
    } else {
      toast(plural(dayCount, { one: '# day accepted', other: '# days accepted' }));
    }
  }
  const acceptChosen = useAction(() => accept(chosen));
  const acceptGathered = useAction(() => accept(rows.find((row) => row.days).days));

  function renderDay(day) {
    const { memberId, displayName, date, workedMin, requests } = day;
    const open = () => navigation.navigate('Day', { memberId, date });
    const tick = isAcceptable(day) ? () => toggle(day) : undefined;
    const worked = workedMin > 0 ? ` · ${formatDuration(workedMin)}` : '';
    const isTicked = Boolean(ticked?.[keyOf(day)]);
    return (
      <View style={[surfaces.row, styles.day, isTicked && styles.ticked]}>
        <ListRow
          flat
          leading={!isNarrow && <DateTile date={date} />}
          isTickable={Boolean(ticked && tick)}
          title={nameOf(memberId, displayName)}
          detail={`${formatDate(date, 'dayAndYear')}${worked}`}
          selected={ticked ? isTicked : undefined}
          onPress={ticked ? tick : open}
        >
          <StakeLines {...{ day, calendar }} />
        </ListRow>
        {!ticked &&
          requests.map((request, at) => <DayRequest key={at} {...{ request, navigation }} />)}
      </View>
    );
  }

  const renderSmallEntries = (gathered) => (
    <SmallEntries
      days={gathered}
      isOpen={isOpen}
      accept={acceptGathered}
      onToggle={() => setShowsSmall(!showsSmall)}
    />
  );

  const switchMode = (ticked || acceptable.length > 1) && (
    <Button
      variant="secondary"
      title={ticked ? t`Cancel` : t`Select`}
      onPress={() => setTicked(ticked ? null : {})}
    />
  );

  const dayCount = chosen.length;
  const footer = ticked && (
    <>
      {small.length > 0 && (
        <Button variant="secondary" title={t`Select all small`} onPress={tickSmall} />
      )}
      <Button
        grow
        title={plural(dayCount, { one: 'Accept # day', other: 'Accept # days' })}
        disabled={dayCount === 0}
        {...acceptChosen}
      />
    </>
  );

  return (
    <ListScreen
      query={query}
      header={
        count > 0 && (
          <>
            <MisplacedSites days={days} />
            <Heading
              title={plural(count, { one: '# day', other: '# days' })}
              detail={describeList({ listed: days.length, count, isTicking: Boolean(ticked) })}
              trailing={switchMode}
            />
          </>
        )
      }
      items={ticked ? rows.filter(({ day }) => day) : rows}
      keyOf={({ key }) => key}
      shapeOf={shapeOf}
      renderItem={(row) => (row.day ? renderDay(row.day) : renderSmallEntries(row.days))}
      footer={count > 0 && footer}
      empty={
        <EmptyState
          icon="checkmark-done"
          tone="green"
          title={t`Nothing to review`}
          text={t`Requests for a fix, and days whose hours may be wrong, show up here.`}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  day: { gap: spacing.md },
  ticked: { borderColor: colors.primary },
});

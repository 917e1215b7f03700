import { flagKindOf, mayVouchFor } from '@team-attendance/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import FlagPills from '../../components/days/FlagPills';
import DateTile from '../../components/history/DateTile';
import {
  Button,
  confirm,
  EmptyState,
  Heading,
  Icon,
  ListRow,
  ListScreen,
  toast,
  useAction,
  useRoom,
} from '../../components/ui';
import { colors, spacing, surfaces } from '../../constants/theme';
import { acceptableCauses, useAnswers, useReview } from '../../store/days/useReview';
import { useMemberNames } from '../../store/online/useMembers';
import { useSession } from '../../store/session/SessionContext';
import { formatCount, formatDate, formatDuration } from '../../words/format';
import DayRequest from '../member/DayRequest';
import MisplacedSites from './MisplacedSites';

const MAX_NAMED = 5;

const keyOf = ({ memberId, date }) => `${memberId} ${date}`;

function describeUnpaid(days, nameOf) {
  const unpaid = days.filter(({ flags }) => flags.some((flag) => flagKindOf(flag).leavesUnpaid));
  if (unpaid.length === 0) return null;
  const named = unpaid
    .slice(0, MAX_NAMED)
    .map((day) => `${nameOf(day.memberId, day.displayName)}, ${formatDate(day.date, 'MMM D')}`);
  const more = unpaid.length > MAX_NAMED ? ` and ${unpaid.length - MAX_NAMED} more` : '';
  return (
    `Uncounted punches, and the time after the last punch of an unclosed shift, stay unpaid: ` +
    `${named.join('; ')}${more}. Open a day to count them.`
  );
}

export default function ReviewScreen({ navigation }) {
  const { member } = useSession();
  const query = useReview();
  const nameOf = useMemberNames();
  const answers = useAnswers();
  const { isNarrow } = useRoom();
  // Each day as it was when it was ticked, so that a cause which arises later is not accepted unseen.
  const [ticked, setTicked] = useState(null);
  const { days = [], count } = query.data ?? {};
  const cutShort = count > days.length ? ` The first ${days.length} are listed.` : '';

  // A request may mend the very flag that would be accepted, so it is answered first.
  const isAcceptable = (day) =>
    mayVouchFor(member, day.memberId) && !day.requests?.length && acceptableCauses(day).length > 0;
  const acceptable = days.filter(isAcceptable);
  const chosen = acceptable.map((day) => ticked?.[keyOf(day)]).filter(Boolean);
  const toggle = (day) => setTicked({ ...ticked, [keyOf(day)]: ticked[keyOf(day)] ? null : day });
  const tickAll = () =>
    setTicked({ ...ticked, ...Object.fromEntries(acceptable.map((day) => [keyOf(day), day])) });

  const accept = useAction(async () => {
    const unpaid = describeUnpaid(chosen, nameOf);
    const agreed = await confirm({
      title: `Accept ${formatCount(chosen.length, 'day')}?`,
      text: ['The hours stay as they are.', unpaid].filter(Boolean).join('\n\n'),
      confirmTitle: 'Accept',
      danger: Boolean(unpaid),
    });
    if (!agreed) return;
    const changed = await answers.accept(chosen);
    setTicked(null);
    if (changed > 0) toast(`${formatCount(changed, 'day')} changed meanwhile. Look again.`, 'red');
    else toast(`${formatCount(chosen.length, 'day')} accepted`);
  });

  function renderDay(day) {
    const { memberId, displayName, date, workedMin, flags, requests = [] } = day;
    const open = () => navigation.navigate('Day', { memberId, date });
    const tick = isAcceptable(day) ? () => toggle(day) : undefined;
    const worked = workedMin > 0 ? ` · ${formatDuration(workedMin)}` : '';
    const isTicked = Boolean(ticked?.[keyOf(day)]);
    return (
      <View style={[surfaces.row, styles.day, isTicked && styles.ticked]}>
        <ListRow
          flat
          leading={!isNarrow && <DateTile date={date} />}
          trailing={
            ticked &&
            tick &&
            !isTicked && <Icon name="ellipse-outline" size={24} color={colors.hint} />
          }
          title={nameOf(memberId, displayName)}
          detail={`${formatDate(date, 'ddd, MMM D, YYYY')}${worked}`}
          selected={ticked ? isTicked : undefined}
          onPress={ticked ? tick : open}
        >
          <FlagPills flags={flags} />
        </ListRow>
        {!ticked &&
          requests.map((request, at) => <DayRequest key={at} {...{ request, navigation }} />)}
      </View>
    );
  }

  const switchMode = (ticked || acceptable.length > 1) && (
    <Button
      variant="secondary"
      title={ticked ? 'Cancel' : 'Select'}
      onPress={() => setTicked(ticked ? null : {})}
    />
  );

  const footer = ticked && (
    <>
      {acceptable.length > 0 && <Button variant="secondary" title="Select all" onPress={tickAll} />}
      <Button
        grow
        title={`Accept ${formatCount(chosen.length, 'day')}`}
        disabled={chosen.length === 0}
        {...accept}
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
              title={formatCount(count, 'day')}
              detail={
                ticked ? 'Tap the days to accept.' : `Open a day to fix or accept it.${cutShort}`
              }
              trailing={switchMode}
            />
          </>
        )
      }
      items={days}
      keyOf={keyOf}
      renderItem={renderDay}
      footer={count > 0 && footer}
      empty={
        <EmptyState
          icon="checkmark-done"
          tone="green"
          title="Nothing to review"
          text="Requests for a fix, and days whose hours may be wrong, show up here."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  day: { gap: spacing.md },
  ticked: { borderColor: colors.primary },
});

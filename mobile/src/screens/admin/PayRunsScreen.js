import { t } from '@lingui/core/macro';
import { editableMemberFields, PAY_RUN, totalsOfPayRun, weeksIn } from '@team-attendance/rules';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { concernsIn, summaryOf } from '../../components/exports/concerns';
import FormatChips from '../../components/exports/FormatChips';
import MembersField from '../../components/exports/MembersField';
import PayrollCheck from '../../components/exports/PayrollCheck';
import AdjustmentsCard from '../../components/pay/AdjustmentsCard';
import EarlierRuns from '../../components/pay/EarlierRuns';
import FirstRunCard from '../../components/pay/FirstRunCard';
import { payCheckOf } from '../../components/pay/payCheck';
import PayStatus from '../../components/pay/PayStatus';
import PayTotals from '../../components/pay/PayTotals';
import Timesheet from '../../components/pay/Timesheet';
import { timesheetRows } from '../../components/pay/timesheetRows';
import {
  Banner,
  Button,
  Card,
  confirm,
  EmptyState,
  QueryState,
  Row,
  Screen,
  Stepper,
  toast,
  useRoom,
} from '../../components/ui';
import { sizes, spacing } from '../../constants/theme';
import { useFileFormat } from '../../store/offline/useFileFormat';
import { useLiveMembers, useMemberNames } from '../../store/online/useMembers';
import { usePayroll } from '../../store/online/usePayroll';
import { usePaying, usePayRunFile, usePayRuns } from '../../store/online/usePayRuns';
import { useSession } from '../../store/session/SessionContext';
import { formatDate, formatDates } from '../../words/format';
import {
  describeBelowZero,
  describeFirstRun,
  questionOfPayRun,
  titleOfPaying,
} from '../../words/pay';
import OwnHoursEditor from './OwnHoursEditor';
import PayRunSheet from './PayRunSheet';

const WIDE_FROM = 860;
const MAX_WIDTH = 1500;

export default function PayRunsScreen({ navigation }) {
  const runs = usePayRuns();
  const members = useLiveMembers();
  if (runs.data && members.data) return <Payroll {...{ runs, members, navigation }} />;
  return (
    <Screen>
      <QueryState query={runs.data ? members : runs} />
    </Screen>
  );
}

/** The timesheet's `rows`, and the `check` and its `concerns`, once there is a preview and a check. */
function useSheet({ range, terms: { memberIds }, previewQuery, checkQuery }, team) {
  const { calendar } = useSession();
  const [preview, answer, from] = [previewQuery.data, checkQuery.data, range?.from];
  return useMemo(() => {
    if (!preview || !answer) return null;
    const { listed: check, silent } = payCheckOf(answer, { preview, from, memberIds });
    const members = team.filter(({ id }) => memberIds.length === 0 || memberIds.includes(id));
    const rows = timesheetRows({ preview, check: { ...check, silent }, members, calendar });
    const totals = totalsOfPayRun(preview.members);
    return { preview, totals, rows, check, concerns: concernsIn(check, calendar) };
  }, [preview, answer, from, memberIds, team, calendar]);
}

function Payroll({ runs, members, navigation }) {
  const { member: me, org, calendar } = useSession();
  const nameOf = useMemberNames();
  const payroll = usePayroll(runs.data);
  const { period, range, terms, hasEnded, previewQuery, checkQuery } = payroll;
  const sheet = useSheet(payroll, members.data);
  const paying = usePaying();
  const file = usePayRunFile();
  const [format, setFormat] = useFileFormat(PAY_RUN);
  const [opened, setOpened] = useState({});

  const width = Math.min(useWindowDimensions().width, MAX_WIDTH) - 2 * useRoom().gutter;
  const isWide = width >= WIDE_FROM;
  const weeks = range ? weeksIn({ from: range.from, to: terms.through }, org) : [];

  const { payRuns } = runs.data;
  const openedRun = payRuns.find(({ id }) => id === opened.runId);
  const isOwed = sheet?.totals.memberCount > 0;
  const belowZero = (sheet?.preview.members ?? [])
    .filter(({ workedMin }) => workedMin < 0)
    .map((one) => describeBelowZero(nameOf(one.memberId, one.displayName), one));

  const close = () => setOpened({});
  const openDay = (memberId, date) => navigation.navigate('Day', { memberId, date });

  function openConcern({ kind, memberId, date }) {
    if (kind !== 'outsideHours') return openDay(memberId, date);
    const member = members.data.find(({ id }) => id === memberId);
    if (editableMemberFields(me, member).includes('hours')) return setOpened({ member });
    return toast(t`Only an owner can set the hours of an admin or an owner.`, 'red');
  }

  async function pay() {
    const { preview, totals, check } = sheet;
    const summary = summaryOf(check);
    const warnings = [
      preview.isFirst && describeFirstRun(preview.from),
      !hasEnded && t`This period has not ended. The rest of it goes into the next run.`,
      ...belowZero,
      summary && t`Still to check: ${summary}.`,
      preview.running.length > 0 && t`A day with an open shift waits for the next run.`,
    ];
    if (!(await confirm(questionOfPayRun(preview, totals, warnings.filter(Boolean))))) return;
    const request = { ...terms, from: preview.from, seen: preview.seen };
    paying.mutate(request, { onSuccess: (run) => file.open(run, format) });
  }

  function renderSheet() {
    if (isOwed) {
      const layout = { weeks, width: isWide ? width : null };
      return (
        <Timesheet
          key={period.from}
          rows={sheet.rows}
          {...layout}
          nameOf={nameOf}
          onOpenDay={openDay}
        />
      );
    }
    const date = formatDate(terms.through, 'monthDay');
    return (
      <EmptyState
        icon="checkmark-done"
        tone="green"
        title={t`Nothing is owed up to ${date}`}
        text={t`Hours that arrive or change later go into the next run.`}
        action={payroll.stepOn && { title: t`Go to the next period`, onPress: payroll.stepOn }}
      />
    );
  }

  const totals = isOwed && (
    <PayTotals totals={sheet.totals} concernCount={sheet.concerns.length} isBrief={isWide} />
  );
  const notes = sheet && (
    <>
      {belowZero.length > 0 && (
        <Banner tone="red" title={t`Below zero`} text={belowZero.join('\n')} />
      )}
      {sheet.preview.isFirst && (
        <FirstRunCard
          preview={sheet.preview}
          exportedThrough={payroll.exportedThrough}
          onChange={(from) => payroll.choose({ from })}
        />
      )}
      {sheet.concerns.length > 0 && (
        <PayrollCheck {...sheet} nameOf={nameOf} onOpen={openConcern} />
      )}
    </>
  );

  return (
    <Screen
      maxWidth={isWide ? MAX_WIDTH : undefined}
      notice={
        <PayStatus
          {...{ paying, file }}
          onRetryFile={() => file.open(paying.data, format)}
          onDismiss={paying.reset}
        />
      }
      footer={
        <Button
          grow
          icon="wallet-outline"
          title={isOwed ? titleOfPaying(sheet.totals) : t({ message: 'Pay', context: 'verb' })}
          disabled={!isOwed}
          busy={paying.isPending || (paying.isSuccess && previewQuery.isFetching)}
          onPress={pay}
          style={styles.pay}
        />
      }
      onRefresh={() => Promise.all([runs, previewQuery].map((query) => query.refetch()))}
    >
      <Row gap={spacing.xl}>
        <View style={styles.period}>
          <Stepper
            eyebrow={hasEnded ? t({ message: 'Ended', comment: 'A pay period' }) : t`Up to today`}
            title={formatDates(range ?? period)}
            onPrevious={payroll.stepBack}
            onNext={payroll.stepOn}
          />
        </View>
        {isWide && totals}
      </Row>
      <QueryState query={previewQuery.data && !previewQuery.isError ? checkQuery : previewQuery} />
      {!isWide && totals}
      {!isWide && notes}
      {sheet && renderSheet()}
      <View style={styles.column}>
        {isWide && notes}
        {sheet && (
          <AdjustmentsCard {...{ range, nameOf }} preview={sheet.preview} onOpenDay={openDay} />
        )}
        <Card
          title={t`Who and how`}
          detail={t`Choose members to pay a leaver early.`}
          icon="options-outline"
        >
          <MembersField
            query={members}
            value={terms.memberIds}
            onChange={(memberIds) => payroll.choose({ memberIds })}
          />
          <FormatChips value={format} onChange={setFormat} />
        </Card>
        <EarlierRuns
          runs={payRuns}
          {...{ nameOf, calendar }}
          onOpen={(runId) => setOpened({ runId })}
        />
      </View>
      {openedRun && (
        <PayRunSheet
          run={openedRun}
          isLatest={openedRun === payRuns.find(({ undoneAt }) => !undoneAt)}
          onUndone={() => {
            paying.reset();
            close();
          }}
          onClose={close}
        />
      )}
      {opened.member && (
        <OwnHoursEditor
          member={opened.member}
          name={nameOf(opened.member.id)}
          from={range?.from}
          onClose={close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  period: { flex: 1, minWidth: 280 },
  pay: { maxWidth: sizes.content, marginHorizontal: 'auto' },
  column: { width: '100%', maxWidth: sizes.content, alignSelf: 'center', gap: spacing.lg },
});

import {
  describeChanges,
  EXPORT_FORMATS,
  EXPORT_TYPES,
  isPayrollExport,
} from '@team-attendance/rules';
import { useMemo, useState } from 'react';

import { checkOf, concernsIn, summaryOf } from '../../components/exports/concerns';
import EarlierExport, { askIfItReplaces } from '../../components/exports/EarlierExport';
import ExportStatus from '../../components/exports/ExportStatus';
import MembersField from '../../components/exports/MembersField';
import PayrollCheck from '../../components/exports/PayrollCheck';
import SiteField from '../../components/sites/SiteField';
import {
  Banner,
  Button,
  Card,
  Chips,
  PeriodChooser,
  QueryState,
  Screen,
  Spinner,
  Text,
} from '../../components/ui';
import { useNames } from '../../store/offline/useNames';
import { useOwnStatus } from '../../store/offline/useOwnTime';
import { useSitePicker } from '../../store/offline/useSitePicker';
import { useExport } from '../../store/online/useExport';
import { useMemberNames, useMembers } from '../../store/online/useMembers';
import { usePayrollCheck, usePeriodToExport } from '../../store/online/usePayrollCheck';
import { useSession } from '../../store/session/SessionContext';
import { formatCount } from '../../words/format';

const ALL_SITES = { id: null, name: 'All sites' };
const FOR_PAYROLL = { type: 'attendance', format: 'csv', siteId: null };
const FOR_A_CLIENT = { type: 'site_sheet', format: 'pdf' };

const optionsOf = (kinds, org) =>
  Object.entries(kinds)
    .filter(([, { needs }]) => !needs || org[needs])
    .map(([value, { title }]) => ({ value, title }));

/** `route.params` may be `{siteId, period}`, for one client's sheet. */
export default function ExportScreen({ navigation, route }) {
  const { period, isLoading, isDue } = usePeriodToExport();
  const { params } = route;
  if (isLoading && !params) {
    return (
      <Screen>
        <Spinner />
      </Screen>
    );
  }
  return (
    <ExportForm
      key={JSON.stringify(params)}
      initial={params ? { ...FOR_A_CLIENT, ...params } : { ...FOR_PAYROLL, period }}
      duePeriod={isDue && period}
      navigation={navigation}
    />
  );
}

function ExportForm({ initial, duePeriod, navigation }) {
  const { org, calendar } = useSession();
  const { today } = useOwnStatus();
  const { siteOf } = useNames();
  const nameOf = useMemberNames();
  const members = useMembers();
  const sites = useSitePicker({ withArchived: true });
  const [choice, setChoice] = useState({ ...initial, memberIds: [] });
  const { period, type, format, memberIds, siteId } = choice;
  const { byMember } = EXPORT_TYPES[type];
  const site = siteId ? siteOf(siteId) : ALL_SITES;

  const query = usePayrollCheck(period, { enabled: Boolean(byMember) });
  const check = useMemo(
    () => query.data && checkOf(query.data, memberIds),
    [query.data, memberIds],
  );
  const concerns = useMemo(() => (check ? concernsIn(check, calendar) : []), [check, calendar]);
  const exported = query.data?.exported ?? [];
  const isInPeriod = ({ date }) => date >= period.from && date <= period.to;
  const earlierChanges = check?.changes.filter(({ date }) => date < period.from) ?? [];
  const exporting = useExport({ decideSettle, onWritten: query.refetch });

  const request = {
    ...{ type, format, memberIds, siteIds: siteId ? [siteId] : [] },
    ...{ periodStart: period.from, periodEnd: period.to },
  };
  const isAttendance = type === 'attendance' && !siteId;
  const isRecorded = isPayrollExport(request, today);
  const start = () => exporting.mutate({ request, label: siteId ? site.name : '' });

  async function decideSettle() {
    if (!isRecorded) return false;
    const { data } = await query.refetch({ throwOnError: true });
    const changes = checkOf(data, memberIds).changes.filter(isInPeriod);
    return changes.length > 0 && askIfItReplaces(changes);
  }

  const choose = (name) => (value) => {
    setChoice({ ...choice, [name]: value });
    if (!exporting.isPending) exporting.reset();
  };

  function open({ memberId, date, dates }) {
    const [lastDay] = [period.to, today].sort();
    if (memberId) navigation.navigate('Day', { memberId, date: date ?? lastDay });
    else if (dates) choose('period')(dates);
    else navigation.navigate('Sites');
  }

  function warning() {
    if (!byMember) return null;
    if (!check || query.isError) return 'It could not be checked.';
    const summary = summaryOf(check);
    return summary && `Still to check: ${summary}.`;
  }

  const isDue = duePeriod?.from === period.from && duePeriod.to === period.to;
  return (
    <Screen
      notice={
        <ExportStatus
          exporting={exporting}
          warning={warning()}
          concernCount={byMember ? concerns.length : 0}
        />
      }
      footer={
        <Button
          grow
          icon="share-outline"
          title="Create file"
          busy={exporting.isPending}
          onPress={start}
        />
      }
      onRefresh={query.refetch}
    >
      {isAttendance && isDue && exported.length === 0 && (
        <Banner text="The period that just ended has not been exported." />
      )}
      <Card>
        <PeriodChooser value={period} today={today} closings={org} onChange={choose('period')} />
        {isAttendance && !isRecorded && (
          <Banner
            text="These dates have not ended, so this file will not be remembered as paid."
            action={
              period.from <= today && {
                title: 'End today',
                onPress: () => choose('period')({ from: period.from, to: today }),
              }
            }
          />
        )}
        <Chips
          label="Report"
          grow
          options={optionsOf(EXPORT_TYPES, org)}
          value={type}
          onChange={choose('type')}
        />
        <Chips
          label="Format"
          grow
          options={optionsOf(EXPORT_FORMATS, org)}
          value={format}
          onChange={choose('format')}
        />
        {isAttendance && format === 'csv' && earlierChanges.length > 0 && (
          <Text variant="detail">
            CSV leaves out {formatCount(earlierChanges.length, 'change')} to earlier periods (
            {describeChanges(earlierChanges)}), which Excel and PDF list.
          </Text>
        )}
        {sites.length > 0 && (
          <SiteField
            allowNone
            noneLabel={ALL_SITES.name}
            site={site}
            choices={sites}
            onChange={choose('siteId')}
          />
        )}
        {byMember && (
          <MembersField query={members} value={memberIds} onChange={choose('memberIds')} />
        )}
      </Card>
      {isAttendance && exported.length > 0 && (
        <EarlierExport {...{ exported, calendar }} changes={check.changes.filter(isInPeriod)} />
      )}
      {byMember && (
        <QueryState query={members.data ? query : members}>
          {() => (
            <PayrollCheck {...{ check, concerns, nameOf }} isStale={query.isError} onOpen={open} />
          )}
        </QueryState>
      )}
    </Screen>
  );
}

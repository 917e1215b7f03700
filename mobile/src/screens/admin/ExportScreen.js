import { t } from '@lingui/core/macro';
import { EXPORT_TYPES, periodOf } from '@team-attendance/rules';
import { useMemo, useState } from 'react';

import { checkOf, concernsIn, summaryOf } from '../../components/exports/concerns';
import ExportStatus from '../../components/exports/ExportStatus';
import FormatChips from '../../components/exports/FormatChips';
import MembersField from '../../components/exports/MembersField';
import PayrollCheck from '../../components/exports/PayrollCheck';
import SitesField from '../../components/exports/SitesField';
import {
  Banner,
  Button,
  Card,
  Chips,
  PeriodChooser,
  QueryState,
  Screen,
} from '../../components/ui';
import { useFileFormat } from '../../store/offline/useFileFormat';
import { useNames } from '../../store/offline/useNames';
import { useOwnStatus } from '../../store/offline/useOwnTime';
import { useSitePicker } from '../../store/offline/useSitePicker';
import { useExport } from '../../store/online/useExport';
import { useMemberNames, useMembers } from '../../store/online/useMembers';
import { usePayrollCheck } from '../../store/online/usePayrollCheck';
import { useSession } from '../../store/session/SessionContext';

const FOR_THE_OFFICE = { type: 'attendance', siteIds: [] };
const FOR_A_CLIENT = { type: 'site_sheet' };

const reportWords = () => ({
  attendance: t`Attendance`,
  site_sheet: t`Site attendance sheet`,
  schedule: t`Schedule`,
});

const typesFor = (org) =>
  Object.entries(EXPORT_TYPES)
    .filter(([, { needs }]) => !needs || org[needs])
    .map(([value]) => ({ value, title: reportWords()[value] }));

/** `route.params` may be `{siteId, period}`, for one client's sheet. */
export default function ExportScreen({ navigation, route }) {
  const { params } = route;
  return (
    <ExportForm
      key={JSON.stringify(params)}
      initial={
        params
          ? { ...FOR_A_CLIENT, period: params.period, siteIds: [params.siteId] }
          : FOR_THE_OFFICE
      }
      navigation={navigation}
    />
  );
}

function ExportForm({ initial, navigation }) {
  const { org, calendar } = useSession();
  const { today } = useOwnStatus();
  const { siteOf } = useNames();
  const nameOf = useMemberNames();
  const members = useMembers();
  const sites = useSitePicker({ withArchived: true });
  const [choice, setChoice] = useState({ period: periodOf(today, org), ...initial, memberIds: [] });
  const { period, type, memberIds, siteIds } = choice;
  const [format, setFormat] = useFileFormat(type, type === FOR_A_CLIENT.type ? 'pdf' : 'csv');
  const { byMember } = EXPORT_TYPES[type];
  // What people are paid is checked in Payroll.
  const isForClient = Boolean(byMember) && (type === FOR_A_CLIENT.type || siteIds.length > 0);

  const query = usePayrollCheck(period, { enabled: isForClient, siteIds });
  const check = useMemo(
    () => query.data && checkOf({ ...query.data, unusual: [] }, memberIds),
    [query.data, memberIds],
  );
  const concerns = useMemo(() => (check ? concernsIn(check, calendar) : []), [check, calendar]);
  const exporting = useExport({ onWritten: () => isForClient && query.refetch() });

  const request = {
    ...{ type, format, memberIds, siteIds },
    ...{ periodStart: period.from, periodEnd: period.to },
  };
  const label = siteIds.map((id) => siteOf(id).name).join(' ');
  const start = () => exporting.mutate({ request, label });

  const choose = (name) => (value) => {
    setChoice({ ...choice, [name]: value });
    if (!exporting.isPending) exporting.reset();
  };

  function open({ memberId, date }) {
    const [lastDay] = [period.to, today].sort();
    if (memberId) navigation.navigate('Day', { memberId, date: date ?? lastDay });
    else navigation.navigate('Sites');
  }

  function warning() {
    if (!isForClient) return null;
    if (!check || query.isError) return t`It could not be checked.`;
    const summary = summaryOf(check);
    return summary && t`Still to check: ${summary}.`;
  }

  return (
    <Screen
      notice={
        <ExportStatus
          exporting={exporting}
          warning={warning()}
          concernCount={isForClient ? concerns.length : 0}
        />
      }
      footer={
        <Button
          grow
          icon="share-outline"
          title={t`Create file`}
          busy={exporting.isPending}
          onPress={start}
        />
      }
      onRefresh={(isForClient ? query : members).refetch}
    >
      <Card>
        <PeriodChooser value={period} today={today} closings={org} onChange={choose('period')} />
        <Chips
          label={t({ message: 'Report', comment: 'The kind of file' })}
          grow
          options={typesFor(org)}
          value={type}
          onChange={choose('type')}
        />
        <FormatChips value={format} onChange={setFormat} />
        {sites.length > 0 && (
          <SitesField sites={sites} siteOf={siteOf} value={siteIds} onChange={choose('siteIds')} />
        )}
        {byMember && (
          <MembersField query={members} value={memberIds} onChange={choose('memberIds')} />
        )}
      </Card>
      {byMember && !isForClient && (
        <Banner
          text={t`This is a report, and marks nothing as paid. Pay wages from Payroll.`}
          action={{ title: t`Payroll`, onPress: () => navigation.navigate('Payroll') }}
        />
      )}
      {isForClient && (
        <QueryState query={members.data ? query : members}>
          {() => (
            <PayrollCheck {...{ check, concerns, nameOf }} isStale={query.isError} onOpen={open} />
          )}
        </QueryState>
      )}
    </Screen>
  );
}

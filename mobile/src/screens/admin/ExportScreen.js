import { EXPORT_FORMATS, EXPORT_TYPES, periodOf } from '@team-attendance/rules';
import { useMemo, useState } from 'react';

import { checkOf, concernsIn, summaryOf } from '../../components/exports/concerns';
import ExportStatus from '../../components/exports/ExportStatus';
import MembersField from '../../components/exports/MembersField';
import PayrollCheck from '../../components/exports/PayrollCheck';
import SitesField from '../../components/exports/SitesField';
import { Button, Card, Chips, PeriodChooser, QueryState, Screen } from '../../components/ui';
import { useNames } from '../../store/offline/useNames';
import { useOwnStatus } from '../../store/offline/useOwnTime';
import { useSitePicker } from '../../store/offline/useSitePicker';
import { useExport } from '../../store/online/useExport';
import { useMemberNames, useMembers } from '../../store/online/useMembers';
import { usePayrollCheck } from '../../store/online/usePayrollCheck';
import { useSession } from '../../store/session/SessionContext';

const FOR_PAYROLL = { type: 'attendance', format: 'csv', siteIds: [] };
const FOR_A_CLIENT = { type: 'site_sheet', format: 'pdf' };

const optionsOf = (kinds, org) =>
  Object.entries(kinds)
    .filter(([, { needs }]) => !needs || org[needs])
    .map(([value, { title }]) => ({ value, title }));

/** `route.params` may be `{siteId, period}`, for one client's sheet. */
export default function ExportScreen({ navigation, route }) {
  const { params } = route;
  return (
    <ExportForm
      key={JSON.stringify(params)}
      initial={
        params ? { ...FOR_A_CLIENT, period: params.period, siteIds: [params.siteId] } : FOR_PAYROLL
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
  const { period, type, format, memberIds, siteIds } = choice;
  const { byMember } = EXPORT_TYPES[type];

  const query = usePayrollCheck(period, { enabled: Boolean(byMember), siteIds });
  const check = useMemo(
    () => query.data && checkOf(query.data, memberIds),
    [query.data, memberIds],
  );
  const concerns = useMemo(() => (check ? concernsIn(check, calendar) : []), [check, calendar]);
  const exporting = useExport({ onWritten: query.refetch });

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
    if (!byMember) return null;
    if (!check || query.isError) return 'It could not be checked.';
    const summary = summaryOf(check);
    return summary && `Still to check: ${summary}.`;
  }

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
      <Card>
        <PeriodChooser value={period} today={today} closings={org} onChange={choose('period')} />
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
        {sites.length > 0 && (
          <SitesField sites={sites} siteOf={siteOf} value={siteIds} onChange={choose('siteIds')} />
        )}
        {byMember && (
          <MembersField query={members} value={memberIds} onChange={choose('memberIds')} />
        )}
      </Card>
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

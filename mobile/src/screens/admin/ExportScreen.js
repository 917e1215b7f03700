import { EXPORT_FORMATS, EXPORT_TYPES, periodOf } from '@team-attendance/rules';
import { useState } from 'react';

import ExportStatus from '../../components/exports/ExportStatus';
import MembersField from '../../components/exports/MembersField';
import UnsettledDays from '../../components/exports/UnsettledDays';
import { Button, Card, Chips, PeriodChooser, QueryState, Screen } from '../../components/ui';
import { useOwnStatus } from '../../store/offline/useOwnTime';
import { useExport, useUnsettledDays } from '../../store/online/useExport';
import { useMembers } from '../../store/online/useMembers';
import { useSession } from '../../store/session/SessionContext';

const optionsOf = (kinds, org) =>
  Object.entries(kinds)
    .filter(([, { needs }]) => !needs || org[needs])
    .map(([value, { title }]) => ({ value, title }));

export default function ExportScreen({ navigation }) {
  const { org } = useSession();
  const { today } = useOwnStatus();
  const [choice, setChoice] = useState(() => ({
    period: periodOf(today, org),
    type: 'attendance',
    format: 'csv',
    memberIds: [],
  }));
  const { period, type, format, memberIds } = choice;
  const { byMember } = EXPORT_TYPES[type];
  const members = useMembers();
  const unsettled = useUnsettledDays(period);
  const exporting = useExport();

  const choose = (name) => (value) => {
    setChoice({ ...choice, [name]: value });
    if (!exporting.isPending) exporting.reset();
  };
  const start = () =>
    exporting.mutate({ type, format, memberIds, periodStart: period.from, periodEnd: period.to });
  const isChosen = ({ memberId }) => memberIds.length === 0 || memberIds.includes(memberId);

  return (
    <Screen
      notice={
        <ExportStatus job={exporting.job} status={exporting.status} error={exporting.error} />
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
      onRefresh={unsettled.refetch}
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
        {byMember && (
          <MembersField query={members} value={memberIds} onChange={choose('memberIds')} />
        )}
      </Card>
      {byMember && (
        <QueryState query={members.data ? unsettled : members}>
          {(days) => (
            <UnsettledDays
              days={days.filter(isChosen)}
              members={members.data}
              onOpen={({ memberId, date }) => navigation.navigate('Day', { memberId, date })}
            />
          )}
        </QueryState>
      )}
    </Screen>
  );
}

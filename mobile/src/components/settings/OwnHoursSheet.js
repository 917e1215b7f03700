import { t } from '@lingui/core/macro';
import { fields, longestShiftOf, MINUTE } from '@team-attendance/rules';
import { useController } from 'react-hook-form';

import { formatDuration } from '../../words/format';
import { Chips, FormSheet, Text, useLiveForm } from '../ui';
import HoursFromField from './HoursFromField';
import LongestShiftField from './LongestShiftField';
import {
  formatHours,
  NO_STANDARD_HOURS,
  readMeantHours,
  standardHoursValues,
} from './standardHours';
import StandardHoursFields from './StandardHoursFields';

const kinds = () => [
  { value: 'team', title: t({ message: "Team's", comment: 'Standard hours' }) },
  { value: 'own', title: t({ message: 'Their own', comment: 'Standard hours' }) },
  { value: 'none', title: t({ message: 'None', context: 'standard hours' }) },
];

function valuesOf({ hours }, org) {
  const times = standardHoursValues(hours?.stdStart ? hours : org);
  const kind = hours ? (hours.stdStart ? 'own' : 'none') : 'team';
  const longestShiftHours = String(hours?.longestShiftHours ?? org.longestShiftHours);
  return { kind, ...times, longestShiftHours };
}

function describeTeamHours(org) {
  const hours = formatHours(org);
  const longest = formatDuration(longestShiftOf(org) / MINUTE);
  return org.stdStart
    ? t`${hours}, and shifts of up to ${longest}.`
    : t`No standard hours, and shifts of up to ${longest}.`;
}

/** Gives a member the team's hours, their own or none. `onSave` gets `{hours, hoursFrom}`. */
export default function OwnHoursSheet({ member, name, org, today, from = null, onSave, onClose }) {
  const form = useLiveForm({ ...valuesOf(member, org), hoursFrom: from });
  const { control } = form;
  const { field: kind } = useController({ control, name: 'kind' });

  function save(typed) {
    const hoursFrom = typed.hoursFrom ?? undefined;
    if (typed.kind === 'team') return onSave({ hours: null, hoursFrom });
    const times = typed.kind === 'own' ? readMeantHours(typed) : NO_STANDARD_HOURS;
    const longest = fields.longestShiftHours(typed.longestShiftHours);
    // Left out where it is the team's, so that it follows the team's.
    const longestShiftHours = longest === org.longestShiftHours ? undefined : longest;
    return onSave({ hours: { ...times, longestShiftHours }, hoursFrom });
  }

  return (
    <FormSheet
      form={form}
      title={t`Hours`}
      detail={name}
      icon="time-outline"
      saveTitle={t`Save hours`}
      onSave={save}
      onClose={onClose}
    >
      <Chips
        label={t`Standard hours`}
        grow
        options={kinds()}
        value={kind.value}
        onChange={kind.onChange}
      />
      {kind.value === 'team' && <Text variant="detail">{describeTeamHours(org)}</Text>}
      {kind.value === 'own' && <StandardHoursFields form={form} />}
      {kind.value === 'none' && !org.weeklyOvertimeHours && (
        <Text variant="detail">{t`No time counts as early or overtime.`}</Text>
      )}
      {Boolean(org.weeklyOvertimeHours) && (
        <Text variant="detail">{t`Overtime goes by the week, whatever their standard hours.`}</Text>
      )}
      {kind.value !== 'team' && (
        <LongestShiftField control={control} hasStandardHours={kind.value === 'own'} />
      )}
      <HoursFromField control={control} today={today} />
    </FormSheet>
  );
}

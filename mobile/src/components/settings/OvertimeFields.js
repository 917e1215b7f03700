import { t } from '@lingui/core/macro';
import { fields } from '@team-attendance/rules';
import { useController } from 'react-hook-form';

import { Chips, SwitchRow, Text, TextField } from '../ui';
import { NO_STANDARD_HOURS, readMeantHours, standardHoursValues } from './standardHours';
import StandardHoursFields from './StandardHoursFields';

const USUAL_WEEK_HOURS = 40;

const kinds = () => [
  { value: 'daily', title: t`After the standard end` },
  { value: 'weekly', title: t`Over so many hours a week` },
  { value: 'none', title: t({ message: 'None', context: 'overtime' }) },
];

function kindOf({ weeklyOvertimeHours, stdStart }) {
  if (weeklyOvertimeHours) return 'weekly';
  return stdStart ? 'daily' : 'none';
}

/** The form's values for `OvertimeFields`. */
export const overtimeValues = (org) => ({
  overtime: kindOf(org),
  keepsStandardHours: Boolean(org.stdStart),
  weeklyOvertimeHours: String(org.weeklyOvertimeHours ?? USUAL_WEEK_HOURS),
  ...standardHoursValues(org),
});

export const hasStandardHours = ({ overtime, keepsStandardHours }) =>
  overtime === 'daily' || (overtime === 'weekly' && keepsStandardHours);

/** The settings that the typed choice stands for. */
export const readOvertime = (typed) => ({
  ...(hasStandardHours(typed) ? readMeantHours(typed) : NO_STANDARD_HOURS),
  weeklyOvertimeHours:
    typed.overtime === 'weekly' ? fields.weeklyOvertimeHours(typed.weeklyOvertimeHours) : null,
});

export default function OvertimeFields({ form }) {
  const { control } = form;
  const { field: kind } = useController({ control, name: 'overtime' });
  const { field: keeps } = useController({ control, name: 'keepsStandardHours' });
  return (
    <>
      <Chips
        label={t({ message: 'Overtime', context: 'the setting' })}
        grow
        options={kinds()}
        value={kind.value}
        onChange={kind.onChange}
      />
      {kind.value === 'daily' && (
        <Text variant="detail">{t`Time before the standard hours is early, and time after them is overtime. Members can have their own.`}</Text>
      )}
      {kind.value === 'weekly' && (
        <>
          <TextField
            control={control}
            name="weeklyOvertimeHours"
            label={t`Hours a week`}
            hint={t`Time worked past this in a week is overtime.`}
            rule={fields.weeklyOvertimeHours}
            keyboardType="decimal-pad"
          />
          <SwitchRow
            title={t`Standard hours`}
            detail={t`Only for reminders to clock out.`}
            value={keeps.value}
            onChange={keeps.onChange}
          />
        </>
      )}
      {kind.value === 'none' && (
        <Text variant="detail">{t`No time counts as early or overtime, unless a member has hours of their own.`}</Text>
      )}
      {hasStandardHours({ overtime: kind.value, keepsStandardHours: keeps.value }) && (
        <StandardHoursFields form={form} />
      )}
    </>
  );
}

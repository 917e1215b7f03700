import { t } from '@lingui/core/macro';
import { fields, leastLongestShiftOf, MINUTE } from '@team-attendance/rules';
import { useWatch } from 'react-hook-form';

import { formatDuration } from '../../words/format';
import { TextField } from '../ui';
import { hoursTypedIn } from './standardHours';

/** `hasStandardHours` says whether the form's start and end times count. */
export default function LongestShiftField({ control, hasStandardHours }) {
  const typed = useWatch({ control });
  const standard = hasStandardHours && hoursTypedIn(typed);
  const leastMin = standard ? leastLongestShiftOf(standard) / MINUTE : 0;
  const duration = formatDuration(leastMin);
  return (
    <TextField
      control={control}
      name="longestShiftHours"
      label={t`Longest normal shift, in hours`}
      hint={
        leastMin > typed.longestShiftHours * 60
          ? t`With these standard hours, only a shift of over ${duration} is flagged.`
          : t`A longer one is flagged for review.`
      }
      rule={fields.longestShiftHours}
      keyboardType="number-pad"
    />
  );
}

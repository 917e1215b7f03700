import { fields } from '@team-attendance/rules';

import { TextField } from '../ui';

export default function LongestShiftField({ control }) {
  return (
    <TextField
      control={control}
      name="longestShiftHours"
      label="Longest normal shift, in hours"
      hint="A longer one is flagged for review."
      rule={fields.longestShiftHours}
      keyboardType="number-pad"
    />
  );
}

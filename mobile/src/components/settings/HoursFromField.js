import { useController } from 'react-hook-form';

import { DateField } from '../ui';

const HINT = 'Days from this date on are counted again. Earlier days keep their figures.';

/** Its value is null for today, so that a form left open past midnight still means today. */
export default function HoursFromField({ control, today, hint = HINT }) {
  const { field } = useController({ control, name: 'hoursFrom' });
  return (
    <DateField
      label="Apply from"
      hint={hint}
      value={field.value ?? today}
      max={today}
      onChange={(date) => field.onChange(date === today ? null : date)}
    />
  );
}

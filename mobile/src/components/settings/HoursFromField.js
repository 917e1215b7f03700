import { t } from '@lingui/core/macro';
import { useController } from 'react-hook-form';

import { DateField } from '../ui';

/** Its value is null for today, so that a form left open past midnight still means today. */
export default function HoursFromField({ control, today, hint }) {
  const { field } = useController({ control, name: 'hoursFrom' });
  return (
    <DateField
      label={t`Apply from`}
      hint={hint ?? t`Days from this date on are counted again. Earlier days keep their figures.`}
      value={field.value ?? today}
      max={today}
      onChange={(date) => field.onChange(date === today ? null : date)}
    />
  );
}

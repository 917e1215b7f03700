import { periodOf } from '@team-attendance/rules';
import moment from 'moment';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { formatPeriod } from '../../words/format';
import { Chips, SelectField, Sheet } from '../ui';

const END_OF_MONTH = { value: 0, title: 'End of month' };
const DAYS = Array.from({ length: 28 }, (_, index) => ({
  value: index + 1,
  title: `${index + 1}`,
}));

export default function ClosingDayField({ control, today, org }) {
  const { field } = useController({ control, name: 'closingDay' });
  const [open, setOpen] = useState(false);
  // Only the server knows which periods have been exported, and so where the next one will begin.
  const hint =
    field.value === org.closingDay
      ? `This pay period: ${formatPeriod(periodOf(today, org))}`
      : 'Periods that have been exported keep their dates. The next one ends on this day.';

  function choose(day) {
    field.onChange(day);
    setOpen(false);
  }

  return (
    <>
      <SelectField
        label="Closing day"
        icon="calendar-outline"
        text={field.value ? `The ${moment.localeData().ordinal(field.value)}` : END_OF_MONTH.title}
        hint={hint}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title="Closing day"
          detail="The last day of each pay period"
          onClose={() => setOpen(false)}
        >
          <Chips
            label="Day of the month"
            hideLabel
            options={[END_OF_MONTH, ...DAYS]}
            value={field.value}
            onChange={choose}
          />
        </Sheet>
      )}
    </>
  );
}

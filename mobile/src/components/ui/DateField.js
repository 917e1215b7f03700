import { lazy, Suspense, useState } from 'react';

import { formatDate } from '../../utils/format';
import SelectField from './SelectField';
import Sheet from './Sheet';
import Spinner from './Spinner';

const MonthCalendar = lazy(() => import('./MonthCalendar'));

/** `value`, `min` and `max` are `YYYY-MM-DD`. */
export default function DateField({ label, value, min, max, onChange, ...props }) {
  const [open, setOpen] = useState(false);

  function choose({ dateString }) {
    setOpen(false);
    onChange(dateString);
  }

  return (
    <>
      <SelectField
        label={label}
        text={value ? formatDate(value) : 'Choose a date'}
        onPress={() => setOpen(true)}
        {...props}
      />
      {open && (
        <Sheet title={label} icon="calendar-outline" onClose={() => setOpen(false)}>
          <Suspense fallback={<Spinner />}>
            <MonthCalendar
              initialDate={value || min}
              minDate={min}
              maxDate={max}
              markedDates={{ [value]: { selected: true } }}
              onDayPress={choose}
            />
          </Suspense>
        </Sheet>
      )}
    </>
  );
}

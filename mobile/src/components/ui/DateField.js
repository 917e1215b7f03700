import { t } from '@lingui/core/macro';
import { lazy, useState } from 'react';

import { formatDate } from '../../words/format';
import Deferred from './Deferred';
import SelectField from './SelectField';
import Sheet from './Sheet';

const MonthCalendar = lazy(() => import('./MonthCalendar'));

/** `value`, `min` and `max` are `YYYY-MM-DD`. */
export default function DateField({ label, value, min, max, withYear, onChange, ...props }) {
  const [open, setOpen] = useState(false);

  function choose(date) {
    setOpen(false);
    onChange(date);
  }

  const dayOf = (date) => ({
    label: formatDate(date, 'longDayAndYear'),
    selected: date === value,
    onPress: date < min || date > max ? undefined : () => choose(date),
  });

  return (
    <>
      <SelectField
        label={label}
        text={
          value ? formatDate(value, withYear ? 'monthDayAndYear' : undefined) : t`Choose a date`
        }
        onPress={() => setOpen(true)}
        {...props}
      />
      {open && (
        <Sheet title={label} icon="calendar-outline" onClose={() => setOpen(false)}>
          <Deferred>
            <MonthCalendar initialDate={value || min} dayOf={dayOf} />
          </Deferred>
        </Sheet>
      )}
    </>
  );
}

import { plural, t } from '@lingui/core/macro';
import { refuseInput, scheduleFields } from '@team-attendance/rules';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { newId } from '../../platform/ids';
import { FormSheet, SIGNED_KEYPAD, TextField } from '../ui';

const daysToShift = (typed) =>
  scheduleFields.shiftDays(typed) || refuseInput(t`0 days would move nothing.`);

export default function MoveDatesSheet({ ids, onShift, onClose }) {
  // One id for the sheet, so that a retry after a lost reply moves nothing twice.
  const [changeId] = useState(newId);
  const form = useForm({ defaultValues: { days: '' } });

  function shift({ days }) {
    if (ids.length === 0) refuseInput(t`What you selected is no longer on this chart.`);
    return onShift({ ids, changeId, days: daysToShift(days) });
  }

  const count = ids.length;
  return (
    <FormSheet
      form={form}
      title={t`Shift by N days`}
      detail={plural(count, { one: '# item selected', other: '# items selected' })}
      icon="swap-horizontal"
      saveTitle={t({ message: 'Shift', context: 'move dates' })}
      onSave={shift}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="days"
        label={t`Days`}
        hint={t`3 moves them three days later, and -3 three days earlier.`}
        rule={daysToShift}
        keyboardType={SIGNED_KEYPAD}
        autoFocus
      />
    </FormSheet>
  );
}

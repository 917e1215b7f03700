import { scheduleFields } from '@team-attendance/rules';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { newId } from '../../platform/ids';
import { formatCount } from '../../words/format';
import { FormSheet, SIGNED_KEYPAD, TextField } from '../ui';

export default function MoveDatesSheet({ ids, onShift, onClose }) {
  // One id for the sheet, so that a retry after a lost reply moves nothing twice.
  const [changeId] = useState(newId);
  const form = useForm({ defaultValues: { days: '' } });
  return (
    <FormSheet
      form={form}
      title="Shift by N days"
      detail={`${formatCount(ids.length, 'item')} selected`}
      icon="swap-horizontal"
      saveTitle="Shift"
      onSave={({ days }) => onShift({ ids, changeId, days: scheduleFields.shiftDays(days) })}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="days"
        label="Days"
        hint="3 moves them three days later, and -3 three days earlier."
        rule={scheduleFields.shiftDays}
        keyboardType={SIGNED_KEYPAD}
        autoFocus
      />
    </FormSheet>
  );
}

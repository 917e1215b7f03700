import { fields } from '@team-attendance/rules';
import { useForm } from 'react-hook-form';

import { Chips, FormSheet, TextField } from '../ui';

/** `onPick` gets one of the `offered` work types in a tap, and `onSave` a typed one. None is null. */
export default function WorkTypeSheet({ current, offered, onPick, onSave, onClose }) {
  const form = useForm({ defaultValues: { workType: current ?? '' } });
  const options = offered.map((name) => ({ value: name, title: name }));
  return (
    <FormSheet
      form={form}
      icon="hammer-outline"
      title="What is the work?"
      onSave={({ workType }) => onSave(fields.workType(workType))}
      onClose={onClose}
    >
      {(options.length > 0 || current !== null) && (
        <Chips
          label="Choose one"
          options={[...options, { value: null, title: 'None' }]}
          value={current}
          onChange={onPick}
        />
      )}
      <TextField
        control={form.control}
        name="workType"
        rule={fields.workType}
        label="Work type"
        hint="Optional. It stays until you switch site."
      />
    </FormSheet>
  );
}

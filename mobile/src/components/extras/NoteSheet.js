import { fields, lengthOf, MAX_NOTE_LENGTH } from '@team-attendance/rules';
import { useForm, useWatch } from 'react-hook-form';

import { FormSheet, TextField } from '../ui';

export default function NoteSheet({ note, onSave, onClose }) {
  const form = useForm({ defaultValues: { note: note ?? '' } });
  const typed = useWatch({ control: form.control, name: 'note' });
  return (
    <FormSheet
      form={form}
      title="Work note"
      icon="document-text-outline"
      saveTitle="Save note"
      onSave={(values) => onSave(values.note)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="note"
        label="Note"
        placeholder="What was done, and what is left"
        hint={`${lengthOf(typed)} of ${MAX_NOTE_LENGTH.toLocaleString('en')} characters`}
        rule={fields.note}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}

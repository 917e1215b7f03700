import { t } from '@lingui/core/macro';
import { fields, lengthOf, MAX_NOTE_LENGTH } from '@team-attendance/rules';
import { useForm, useWatch } from 'react-hook-form';

import { formatNumber } from '../../words/format';
import { FormSheet, TextField } from '../ui';

export default function NoteSheet({ note, onSave, onClose }) {
  const form = useForm({ defaultValues: { note: note ?? '' } });
  const typed = useWatch({ control: form.control, name: 'note' });
  const [length, most] = [lengthOf(typed), formatNumber(MAX_NOTE_LENGTH)];
  return (
    <FormSheet
      form={form}
      title={t`Work note`}
      icon="document-text-outline"
      saveTitle={t`Save note`}
      onSave={(values) => onSave(values.note)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="note"
        label={t`Note`}
        placeholder={t`What was done, and what is left`}
        hint={t`${length} of ${most} characters`}
        rule={fields.note}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}

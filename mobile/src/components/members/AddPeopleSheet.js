import { problemWith } from '@team-attendance/rules';
import { useForm, useWatch } from 'react-hook-form';

import { FormSheet, TextField, toast } from '../ui';
import { namesIn } from './typedNames';

export default function AddPeopleSheet({ onAdd, onClose }) {
  const form = useForm({ defaultValues: { names: '' } });
  const typed = useWatch({ control: form.control, name: 'names' });
  const count = problemWith(namesIn, typed) ? 1 : namesIn(typed).length;

  async function add(values) {
    const names = namesIn(values.names);
    await onAdd(names);
    toast(names.length === 1 ? `${names[0]} added` : `${names.length} people added`);
  }

  return (
    <FormSheet
      form={form}
      title="Add a person"
      detail="They need no phone or e-mail address."
      icon="person-add-outline"
      saveTitle={count === 1 ? 'Add' : `Add ${count} people`}
      onSave={add}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="names"
        label="Name"
        hint="For several people, type or paste one name to a line."
        rule={namesIn}
        multiline
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
      />
    </FormSheet>
  );
}

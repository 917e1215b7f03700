import { plural, t } from '@lingui/core/macro';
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
    const [name] = names;
    toast(plural(count, { one: `${name} added`, other: '# people added' }));
  }

  return (
    <FormSheet
      form={form}
      title={t`Add a person`}
      detail={t`They need no phone or e-mail address.`}
      icon="person-add-outline"
      saveTitle={plural(count, { one: 'Add', other: 'Add # people' })}
      onSave={add}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="names"
        label={t`Name`}
        hint={t`For several people, type or paste one name to a line.`}
        rule={namesIn}
        multiline
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
      />
    </FormSheet>
  );
}

import { useForm } from 'react-hook-form';

import EmailField from '../entry/EmailField';
import PasswordField from '../entry/PasswordField';
import { FormSheet, toast } from '../ui';

export default function EmailSheet({ email, onSave, onClose }) {
  const form = useForm({ defaultValues: { email, password: '' } });
  return (
    <FormSheet
      form={form}
      title="E-mail address"
      detail="You sign in with it. No mail is sent to it."
      icon="mail-outline"
      onSave={async (values) => toast(`You now sign in as ${await onSave(values)}`)}
      onClose={onClose}
    >
      <EmailField control={form.control} onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField control={form.control} />
    </FormSheet>
  );
}

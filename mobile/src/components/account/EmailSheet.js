import { t } from '@lingui/core/macro';
import { useForm } from 'react-hook-form';

import EmailField from '../entry/EmailField';
import PasswordField from '../entry/PasswordField';
import { FormSheet, toast } from '../ui';

export default function EmailSheet({ email, onSave, onClose }) {
  const form = useForm({ defaultValues: { email, password: '' } });

  async function save(values) {
    const address = await onSave(values);
    toast(t`You now sign in as ${address}`);
  }

  return (
    <FormSheet
      form={form}
      title={t`E-mail address`}
      detail={t`You sign in with it. No mail is sent to it.`}
      icon="mail-outline"
      onSave={save}
      onClose={onClose}
    >
      <EmailField control={form.control} onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField control={form.control} />
    </FormSheet>
  );
}

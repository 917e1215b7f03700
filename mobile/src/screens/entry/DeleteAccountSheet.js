import { useForm } from 'react-hook-form';

import PasswordField from '../../components/entry/PasswordField';
import { FormSheet, Text, toast } from '../../components/ui';
import { useSession } from '../../store/session/SessionContext';

export default function DeleteAccountSheet({ onClose }) {
  const { user, member, org, deleteAccount } = useSession();
  const form = useForm({ defaultValues: { password: '' } });

  async function erase({ password }) {
    await deleteAccount(password);
    toast('Your account is deleted');
  }

  return (
    <FormSheet
      form={form}
      title="Delete your account?"
      detail={user.email}
      icon="trash-outline"
      saveTitle="Delete for good"
      danger
      dirty={false}
      onSave={erase}
      onClose={onClose}
    >
      <Text>Your address, password and sign-ins are erased. This cannot be undone.</Text>
      {member && (
        <Text>
          {org.name} keeps your hours, notes and photos under your name. A team with nobody else in
          it is deleted whole. If you use another phone too, let it send everything first.
        </Text>
      )}
      <PasswordField control={form.control} />
    </FormSheet>
  );
}

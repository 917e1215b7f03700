import { useForm } from 'react-hook-form';

import PasswordField from '../../components/entry/PasswordField';
import { Banner, FormSheet, Text, toast } from '../../components/ui';
import { useSession } from '../../store/session/SessionContext';

function describeErased({ teamName, people }) {
  if (people === 0) return `${teamName} is deleted too, with all that it holds.`;
  return people === 1
    ? `${teamName} is deleted too, with the hours of 1 other person. Export them first.`
    : `${teamName} is deleted too, with the hours of ${people} other people. Export them first.`;
}

/** `erased` are the teams that go with the account, as `GET /me` has just listed them. */
export default function DeleteAccountSheet({ erased = [], onClose }) {
  const { user, member, org, deleteAccount } = useSession();
  const form = useForm({ defaultValues: { password: '' } });

  async function erase({ password }) {
    await deleteAccount(password, { eraseTeams: erased.some(({ people }) => people > 0) });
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
      <Banner tone="red" text={erased.map(describeErased).join('\n')} />
      {member && !erased.some(({ teamName }) => teamName === org.name) && (
        <Text>
          {org.name} keeps your hours, notes and photos under your name. If you use another phone
          too, let it send everything first.
        </Text>
      )}
      <PasswordField control={form.control} />
    </FormSheet>
  );
}

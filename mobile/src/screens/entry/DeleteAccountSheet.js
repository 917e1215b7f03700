import { plural, t } from '@lingui/core/macro';
import { useForm } from 'react-hook-form';

import PasswordField from '../../components/entry/PasswordField';
import { Banner, FormSheet, Text, toast } from '../../components/ui';
import { useSession } from '../../store/session/SessionContext';

function describeErased({ teamName, people }) {
  if (people === 0) return t`${teamName} is deleted too, with all that it holds.`;
  return plural(people, {
    one: `${teamName} is deleted too, with the hours of # other person. Export them first.`,
    other: `${teamName} is deleted too, with the hours of # other people. Export them first.`,
  });
}

/** `erased` are the teams that go with the account, as `GET /me` has just listed them. */
export default function DeleteAccountSheet({ erased = [], onClose }) {
  const { user, member, org, deleteAccount } = useSession();
  const teamName = org?.name;
  const form = useForm({ defaultValues: { password: '' } });

  async function erase({ password }) {
    await deleteAccount(password, { eraseTeams: erased.some(({ people }) => people > 0) });
    toast(t`Your account is deleted`);
  }

  return (
    <FormSheet
      form={form}
      title={t`Delete your account?`}
      detail={user.email}
      icon="trash-outline"
      saveTitle={t`Delete for good`}
      danger
      dirty={false}
      onSave={erase}
      onClose={onClose}
    >
      <Text>{t`Your address, password and sign-ins are erased. This cannot be undone.`}</Text>
      <Banner tone="red" text={erased.map(describeErased).join('\n')} />
      {member && !erased.some((team) => team.teamName === teamName) && (
        <Text>
          {t`${teamName} keeps your hours, notes and photos under your name. If you use another phone too, let it send everything first.`}
        </Text>
      )}
      <PasswordField control={form.control} />
    </FormSheet>
  );
}

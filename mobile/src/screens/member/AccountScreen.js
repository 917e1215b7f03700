import { useState } from 'react';
import { useForm } from 'react-hook-form';

import EmailSheet from '../../components/account/EmailSheet';
import NameCard from '../../components/account/NameCard';
import PasswordCard from '../../components/account/PasswordCard';
import PrivacyLink from '../../components/entry/PrivacyLink';
import {
  Banner,
  Button,
  Card,
  confirm,
  ListRow,
  Pill,
  Screen,
  toast,
  useAction,
  useLeaveGuard,
  useLiveForm,
} from '../../components/ui';
import { useAccount } from '../../store/online/useAccount';
import { useMemberChange } from '../../store/online/useMembers';
import { useSession } from '../../store/session/SessionContext';
import { describeSignInCode } from '../../words/invites';
import { leavingQuestion } from '../../words/leaving';
import { describeRole } from '../../words/roles';
import DeleteAccountSheet from '../entry/DeleteAccountSheet';
import { useFinishFirst } from '../entry/useFinishFirst';
import ReminderRow from './ReminderRow';

const CODES_SHOWN = 3;

export default function AccountScreen({ navigation }) {
  const { server, user, member, org, calendar, setPassword, setEmail, leaveTeam } = useSession();
  const changeMember = useMemberChange();
  const signInCodes = useAccount().data?.signInCodes ?? [];
  const unfinished = useFinishFirst();
  const [sheet, setSheet] = useState(null);
  const nameForm = useLiveForm({ displayName: member.displayName });
  const passwordForm = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  useLeaveGuard([nameForm.formState.isDirty, passwordForm.formState.isDirty].includes(true));

  const onceFinished = (action) => () =>
    unfinished ? confirm({ ...unfinished, confirmTitle: 'OK', cancelTitle: null }) : action();

  const leaving = useAction(
    onceFinished(async () => {
      if (!(await confirm(leavingQuestion(org)))) return;
      await leaveTeam();
      toast(`You left ${org.name}`);
    }),
  );

  return (
    <Screen>
      <ListRow
        avatar={member.displayName}
        title={member.displayName}
        trailing={<Pill {...describeRole(member)} />}
      />
      <ListRow
        icon="mail-outline"
        title="E-mail address"
        detail={user.email}
        onPress={() => setSheet('email')}
      />
      {member.active && (
        <NameCard form={nameForm} onSave={(values) => changeMember(member.id, values)} />
      )}
      {member.active && (
        <Card>
          <ReminderRow />
        </Card>
      )}
      <PasswordCard form={passwordForm} onSave={setPassword}>
        {signInCodes.slice(0, CODES_SHOWN).map((given) => (
          <Banner key={given.issuedAt} icon="key" text={describeSignInCode(given, calendar)} />
        ))}
      </PasswordCard>
      <ListRow
        icon="enter-outline"
        title="Join another team"
        onPress={() => navigation.navigate('JoinTeam')}
      />
      {member.active && (
        <Button variant="caution" icon="exit-outline" title="Leave team" {...leaving} />
      )}
      <Button
        variant="caution"
        icon="trash-outline"
        title="Delete account"
        onPress={onceFinished(() => setSheet('delete'))}
      />
      <PrivacyLink address={server.address} />
      {sheet === 'email' && (
        <EmailSheet email={user.email} onSave={setEmail} onClose={() => setSheet(null)} />
      )}
      {sheet === 'delete' && <DeleteAccountSheet onClose={() => setSheet(null)} />}
    </Screen>
  );
}

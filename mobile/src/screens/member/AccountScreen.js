import { t } from '@lingui/core/macro';
import { isAdmin } from '@team-attendance/rules';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import EmailSheet from '../../components/account/EmailSheet';
import NameCard from '../../components/account/NameCard';
import PasswordCard from '../../components/account/PasswordCard';
import LanguageChips from '../../components/entry/LanguageChips';
import PrivacyLink from '../../components/entry/PrivacyLink';
import SignInCodeRecord from '../../components/members/SignInCodeRecord';
import {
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
import { leavingQuestion } from '../../words/leaving';
import { describeRole } from '../../words/roles';
import DeleteAccountSheet from '../entry/DeleteAccountSheet';
import { useFinishFirst } from '../entry/useFinishFirst';
import { tell, useWayOut } from '../entry/useWayOut';
import LeadingRow from './LeadingRow';
import ReminderRow from './ReminderRow';

export default function AccountScreen({ navigation }) {
  const { server, user, member, org, calendar } = useSession();
  const { setPassword, setEmail, leaveTeam, reopenTeam } = useSession();
  const changeMember = useMemberChange();
  const account = useAccount().data;
  const [teamName, closedTeam] = [org.name, account?.teamToReopen?.teamName];
  const checkWayOut = useWayOut();
  const unfinished = useFinishFirst();
  const [sheet, setSheet] = useState(null);
  const nameForm = useLiveForm({ displayName: member.displayName });
  const passwordForm = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  useLeaveGuard([nameForm.formState.isDirty, passwordForm.formState.isDirty].includes(true));

  async function checkWay(way) {
    if (!unfinished) return checkWayOut(way);
    await tell(unfinished);
    return null;
  }

  const leaving = useAction(async () => {
    const present = await checkWay('leave');
    if (!present || !(await confirm(leavingQuestion(org, present.isLastOwner)))) return;
    await leaveTeam();
    toast(t`You left ${teamName}`);
  });
  const deleting = useAction(async () => (await checkWay('delete')) && setSheet('delete'));
  const reopening = useAction(async () => {
    await reopenTeam();
    toast(t`${closedTeam} is open again`);
  });

  return (
    <Screen>
      <ListRow
        avatar={member.displayName}
        title={member.displayName}
        trailing={<Pill {...describeRole(member)} />}
      />
      <ListRow
        icon="mail-outline"
        title={t`E-mail address`}
        detail={user.email}
        onPress={() => setSheet('email')}
      />
      {member.active && (
        <NameCard form={nameForm} onSave={(values) => changeMember(member.id, values)} />
      )}
      <Card>
        <LanguageChips />
        {member.active && <ReminderRow />}
        {isAdmin(member) && <LeadingRow />}
      </Card>
      {!member.active && Boolean(closedTeam) && (
        <Button icon="business-outline" title={t`Reopen ${closedTeam}`} {...reopening} />
      )}
      <PasswordCard form={passwordForm} onSave={setPassword}>
        <SignInCodeRecord codes={account?.signInCodes} calendar={calendar} />
      </PasswordCard>
      <ListRow
        icon="enter-outline"
        title={t`Join another team`}
        onPress={() => navigation.navigate('JoinTeam')}
      />
      {member.active && (
        <Button variant="caution" icon="exit-outline" title={t`Leave team`} {...leaving} />
      )}
      <Button variant="caution" icon="trash-outline" title={t`Delete account`} {...deleting} />
      <PrivacyLink address={server.address} />
      {sheet === 'email' && (
        <EmailSheet email={user.email} onSave={setEmail} onClose={() => setSheet(null)} />
      )}
      {sheet === 'delete' && (
        <DeleteAccountSheet erased={account?.erasedWithAccount} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}

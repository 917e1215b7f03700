import { fields, lineField } from '@team-attendance/rules';
import { useForm } from 'react-hook-form';

import NameField from '../../components/entry/NameField';
import {
  Banner,
  Button,
  Card,
  ListRow,
  Pill,
  Screen,
  TextField,
  toast,
  useLeaveGuard,
  useSubmit,
} from '../../components/ui';
import { useCanChangeTeam } from '../../store/online/useCanChangeTeam';
import { useMemberChange } from '../../store/online/useMembers';
import { useSession } from '../../store/session/SessionContext';
import { describeRole } from '../../words/roles';

const currentPassword = lineField('your current password');

export default function AccountScreen({ navigation }) {
  const { user, member, setPassword } = useSession();
  const changeMember = useMemberChange();
  const canChangeTeam = useCanChangeTeam();
  const nameForm = useForm({ defaultValues: { displayName: member.displayName } });
  const passwordForm = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  useLeaveGuard([nameForm.formState.isDirty, passwordForm.formState.isDirty].includes(true));

  const naming = useSubmit(nameForm, async (values) => {
    await changeMember(member.id, values);
    nameForm.reset(values);
    toast('Name saved');
  });
  const securing = useSubmit(passwordForm, async (values) => {
    await setPassword(values);
    passwordForm.reset();
    toast('Password changed. Other devices are signed out.');
  });

  return (
    <Screen>
      <ListRow
        avatar={member.displayName}
        title={member.displayName}
        detail={user.email}
        trailing={<Pill {...describeRole(member)} />}
      />
      <Card title="Name" icon="person">
        <NameField control={nameForm.control} onSubmitEditing={naming.submit} />
        <Banner tone="red" text={naming.error} />
        <Button title="Save name" busy={naming.busy} onPress={naming.submit} />
      </Card>
      <Card title="Password" icon="lock-closed">
        <TextField
          control={passwordForm.control}
          name="currentPassword"
          label="Current password"
          secret
          rule={currentPassword}
          autoComplete="current-password"
          enterKeyHint="next"
          onSubmitEditing={() => passwordForm.setFocus('newPassword')}
        />
        <TextField
          control={passwordForm.control}
          name="newPassword"
          label="New password"
          hint="At least 8 characters. Changing it signs out your other devices."
          secret
          rule={fields.password}
          autoComplete="new-password"
          onSubmitEditing={securing.submit}
        />
        <Banner tone="red" text={securing.error} />
        <Button title="Change password" busy={securing.busy} onPress={securing.submit} />
      </Card>
      {canChangeTeam && (
        <ListRow
          icon="enter-outline"
          title="Join another team"
          detail="If you created this one by mistake"
          onPress={() => navigation.navigate('JoinTeam')}
        />
      )}
    </Screen>
  );
}

import { useState } from 'react';
import { useForm } from 'react-hook-form';

import CreateCard from '../../components/entry/CreateCard';
import EntryPage from '../../components/entry/EntryPage';
import JoinCard from '../../components/entry/JoinCard';
import { Button, Chips, toast } from '../../components/ui';
import { deviceTimeZone } from '../../platform/timeZone';
import { useInviteLink } from '../../store/session/InviteLinkContext';
import { useSession } from '../../store/session/SessionContext';
import { useJoinForm } from './useJoinForm';
import { useSignOut } from './useSignOut';

const WAYS_IN = [
  { value: 'join', title: 'Join a team', icon: 'enter-outline' },
  { value: 'create', title: 'Create a team', icon: 'add-circle-outline' },
];

export default function JoinOrCreateScreen() {
  const { user, createTeam } = useSession();
  const link = useInviteLink();
  const signOut = useSignOut();
  const [way, setWay] = useState('join');
  const { form: joinForm, join } = useJoinForm();
  const createForm = useForm({ defaultValues: { name: '', displayName: '' } });
  const forms = { join: joinForm, create: createForm };

  function chooseWay(next) {
    forms[next].setValue('displayName', forms[way].getValues('displayName'));
    setWay(next);
  }

  async function create(values) {
    link.forget();
    const { org } = await createTeam({ ...values, timeZone: deviceTimeZone() });
    toast(`${org.name} is ready`);
  }

  return (
    <EntryPage icon="people" title="Find your team" detail={`Signed in as ${user.email}`}>
      <Chips
        label="Join or create"
        hideLabel
        onDark
        grow
        options={WAYS_IN}
        value={way}
        onChange={chooseWay}
      />
      {way === 'join' ? (
        <JoinCard form={joinForm} onJoin={join} />
      ) : (
        <CreateCard form={createForm} onCreate={create} />
      )}
      <Button variant="onDark" icon="log-out-outline" title="Sign out" onPress={signOut} />
    </EntryPage>
  );
}

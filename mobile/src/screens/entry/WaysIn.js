import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import CreateCard from '../../components/entry/CreateCard';
import JoinCard from '../../components/entry/JoinCard';
import { Chips, toast } from '../../components/ui';
import { deviceTimeZone } from '../../platform/timeZone';
import { useTakesNewTeams } from '../../store/online/useTakesNewTeams';
import { useOpenedLink } from '../../store/session/OpenedLinkContext';
import { useSession } from '../../store/session/SessionContext';

const ways = () => [
  { value: 'join', title: t`Join a team`, icon: 'enter-outline' },
  { value: 'create', title: t`Create a team`, icon: 'add-circle-outline' },
];

/** Joining or creating, for someone in no team. `joining` is from `useJoinForm`. */
export default function WaysIn({ joining, onDark }) {
  const { createTeam } = useSession();
  const link = useOpenedLink();
  const takesNewTeams = useTakesNewTeams();
  const [way, setWay] = useState('join');
  const createForm = useForm({ defaultValues: { name: '', displayName: '' } });
  const forms = { join: joining.form, create: createForm };

  function chooseWay(next) {
    forms[next].setValue('displayName', forms[way].getValues('displayName'));
    setWay(next);
  }

  async function create(values) {
    link.forget();
    const { org } = await createTeam({ ...values, timeZone: deviceTimeZone() });
    const teamName = org.name;
    toast(t`${teamName} is ready`);
  }

  return (
    <>
      {takesNewTeams && (
        <Chips
          label={t`Join or create`}
          hideLabel
          onDark={onDark}
          grow
          options={ways()}
          value={way}
          onChange={chooseWay}
        />
      )}
      {way === 'join' || !takesNewTeams ? (
        <JoinCard {...joining} />
      ) : (
        <CreateCard form={createForm} onCreate={create} />
      )}
    </>
  );
}

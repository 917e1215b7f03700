import { t } from '@lingui/core/macro';
import { fields, isOnTheClock } from '@team-attendance/rules';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { FormSheet, ListRow, Sheet, TextField, toast } from '../../components/ui';
import CrewTimeSheet from './CrewTimeSheet';

function MistakeSheet({ person: { displayName }, onSave, onClose }) {
  const form = useForm({ defaultValues: { reason: t`Was not with us` } });
  return (
    <FormSheet
      danger
      form={form}
      icon="person-remove-outline"
      title={t`Take ${displayName} off?`}
      detail={t`This takes back your punches for their shift. Once Undo has gone, an admin has to agree.`}
      saveTitle={t`Take off`}
      onSave={({ reason }) => onSave(reason)}
      onClose={onClose}
    >
      <TextField control={form.control} name="reason" rule={fields.reason} label={t`Reason`} />
    </FormSheet>
  );
}

/** The ways in which one `person` of a `crew` (see useCrew) can part from it. `onDone` closes every sheet. */
export default function CrewPersonSheet({ person, crew, actions, onDone, onClose }) {
  const [step, setStep] = useState(null);
  const { memberId, displayName, detail, isWith, isMe } = person;
  const isOn = isOnTheClock(person);
  const atOnce = (act) => () => {
    onDone();
    actions.report(act([memberId])).catch(actions.showFailure);
  };

  async function leaveAt(at) {
    await actions.report(crew.leave([memberId], { at }));
    onDone();
  }

  async function takeOff(reason) {
    const outcome = await crew.takeOff(memberId, reason);
    toast(outcome === 'asked' ? t`Your request is saved` : t`${displayName} is taken off`);
    onDone();
  }

  const ways = [
    isOn && {
      icon: 'log-out-outline',
      tone: 'red',
      title: t`Clock out now`,
      detail: isMe && t`The buttons still go for the others`,
      onPress: atOnce(crew.leave),
    },
    { icon: 'time-outline', title: t`Finished earlier`, onPress: () => setStep('earlier') },
    !isMe &&
      (isWith || !isOn) && {
        icon: 'walk-outline',
        title: t`Carries on without me`,
        detail: t`Stays on the clock, alone or with another lead`,
        onPress: atOnce(crew.release),
      },
    !isMe &&
      !isWith &&
      isOn &&
      crew.isUnderWay && {
        icon: 'person-add-outline',
        title: t`With me again`,
        onPress: atOnce(crew.join),
      },
    !isMe && {
      icon: 'person-remove-outline',
      tone: 'grey',
      title: t`Chosen by mistake`,
      onPress: () => setStep('mistake'),
    },
  ];

  const back = () => setStep(null);
  return (
    <Sheet icon="person-outline" title={displayName} detail={detail} onClose={onClose}>
      {ways.filter(Boolean).map((way) => (
        <ListRow key={way.title} flat {...way} />
      ))}
      {step === 'earlier' && (
        <CrewTimeSheet isLeaving people={[person]} onSave={leaveAt} onClose={back} />
      )}
      {step === 'mistake' && <MistakeSheet person={person} onSave={takeOff} onClose={back} />}
    </Sheet>
  );
}

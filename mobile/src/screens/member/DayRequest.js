import { fields, mayVouchFor } from '@team-attendance/rules';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import RequestItem from '../../components/days/RequestItem';
import { Button, confirm, FormSheet, Row, TextField, toast, useAction } from '../../components/ui';
import { useAnswers } from '../../store/days/useReview';
import { useNames } from '../../store/offline/useNames';
import { useSession } from '../../store/session/SessionContext';

function DeclineSheet({ onSave, onClose }) {
  const form = useForm({ defaultValues: { reason: '' } });
  return (
    <FormSheet
      {...{ form, onClose }}
      title="Decline this request?"
      saveTitle="Decline"
      onSave={({ reason }) => onSave(reason)}
    >
      <TextField
        autoFocus
        control={form.control}
        name="reason"
        label="Reason"
        rule={fields.reason}
        hint="The member sees this."
      />
    </FormSheet>
  );
}

/** A request on Day detail or in Needs review: an admin answers it, and its member can withdraw it. */
export default function DayRequest({ request, punches }) {
  const { member, calendar, engine } = useSession();
  const names = useNames();
  const answers = useAnswers();
  const [isDeclining, setIsDeclining] = useState(false);
  const { id, memberId = member.id, state, preview } = request;
  const isWaiting = state === 'waiting';

  const approve = useAction(async () => {
    await answers.approve(request);
    toast('Request approved');
  });

  async function decline(reason) {
    await answers.decline(request, reason);
    toast('Request declined');
  }

  const withdraw = useAction(async () => {
    const question = { title: 'Withdraw this request?', text: 'The day stays as it is.' };
    if (await confirm({ ...question, confirmTitle: 'Withdraw' })) await engine.withdrawRequest(id);
  });

  return (
    <RequestItem {...{ request, punches, calendar, names }}>
      {isWaiting && preview && mayVouchFor(member, memberId) && (
        <Row>
          <Button grow variant="secondary" title="Decline" onPress={() => setIsDeclining(true)} />
          {!preview.conflict && <Button grow icon="checkmark" title="Approve" {...approve} />}
        </Row>
      )}
      {isWaiting && memberId === member.id && (
        <Button variant="quiet" title="Withdraw" {...withdraw} />
      )}
      {isDeclining && <DeclineSheet onSave={decline} onClose={() => setIsDeclining(false)} />}
    </RequestItem>
  );
}

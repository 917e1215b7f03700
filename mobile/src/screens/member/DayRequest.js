import { t } from '@lingui/core/macro';
import {
  changesOf,
  fields,
  isWaiting,
  mayVouchFor,
  outstandingChanges,
} from '@team-attendance/rules';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import RequestItem from '../../components/days/RequestItem';
import { Button, confirm, FormSheet, Row, TextField, toast, useAction } from '../../components/ui';
import { useAnswers } from '../../store/days/useReview';
import { useNames } from '../../store/offline/useNames';
import { useSession } from '../../store/session/SessionContext';
import { wordReason } from '../../words/earlier';

const asDecline = () => ({
  button: t`Decline`,
  title: t`Decline this request?`,
  label: t`Reason`,
  saveTitle: t`Decline`,
  done: t`Request declined`,
});

const asReply = () => ({
  button: t`Reply`,
  title: t`Reply to this message`,
  label: t({ message: 'Reply', context: 'noun: label of a field' }),
  saveTitle: t`Send reply`,
  done: t`Reply sent. The hours are unchanged.`,
});

const wordsFor = ({ changes }) => (changes.length > 0 ? asDecline() : asReply());

/** Answers `request` with words, which leave the hours as they are. */
function DeclineSheet({ request, onClose }) {
  const answers = useAnswers();
  const form = useForm({ defaultValues: { reason: '' } });
  const { title, label, saveTitle, done } = wordsFor(request);

  async function decline({ reason }) {
    await answers.decline(request, reason);
    toast(done);
  }

  return (
    <FormSheet {...{ form, title, saveTitle, onClose }} onSave={decline}>
      <TextField
        autoFocus
        control={form.control}
        name="reason"
        label={label}
        rule={fields.reason}
        hint={t`The member sees this, and that the hours are unchanged.`}
      />
    </FormSheet>
  );
}

/** Where an admin begins who makes the change: at what was asked for, or else at a missed shift. */
function startOfAnswer(request) {
  const { reason, preview } = request;
  const changes = outstandingChanges(changesOf(request), preview.punches);
  if (changes.length > 0) return { reason, changes };
  return { reason, shift: preview.days[0]?.before.workedMin === 0 };
}

/** A request on Day detail or in Needs review: an admin answers it, and its member changes or withdraws it. */
export default function DayRequest({ request, punches, navigation }) {
  const { member, calendar, engine } = useSession();
  const names = useNames();
  const answers = useAnswers();
  // The request as it was read: if it is changed meanwhile, the server refuses this answer.
  const [declining, setDeclining] = useState(null);
  const { id, memberId = member.id, date, reason, changes, preview } = request;
  const mayAnswer = isWaiting(request) && !request.isUnconfirmed && mayVouchFor(member, memberId);
  const isApprovable = changes.length > 0 && !preview?.conflict;
  const openDraft = (params) => navigation.navigate('Correction', { memberId, date, ...params });

  const approve = useAction(async () => {
    await answers.approve(request);
    toast(t`Request approved`);
  });

  const makeChange = () =>
    openDraft({ start: startOfAnswer(request), answers: { id, reason: wordReason(reason) } });

  const withdraw = useAction(async () => {
    const question = { title: t`Withdraw this request?`, text: t`The day stays as it is.` };
    if (await confirm({ ...question, confirmTitle: t`Withdraw` })) await engine.withdrawRequest(id);
  });

  return (
    <RequestItem {...{ request, punches, calendar, names }}>
      {mayAnswer && (
        <Row>
          <Button
            grow
            variant="secondary"
            title={wordsFor(request).button}
            onPress={() => setDeclining(request)}
          />
          {preview && isApprovable && (
            <Button grow icon="checkmark" title={t`Approve`} {...approve} />
          )}
          {preview && !isApprovable && (
            <Button grow title={t`Make the change`} onPress={makeChange} />
          )}
        </Row>
      )}
      {isWaiting(request) && memberId === member.id && !request.byMemberId && (
        <Row>
          <Button grow variant="quiet" title={t`Withdraw`} {...withdraw} />
          {member.active && (
            <Button
              grow
              variant="quiet"
              title={t`Change it`}
              onPress={() => openDraft({ asks: true })}
            />
          )}
        </Row>
      )}
      {declining && <DeclineSheet request={declining} onClose={() => setDeclining(null)} />}
    </RequestItem>
  );
}

import { plural, t } from '@lingui/core/macro';
import { addDays, fields, isAdmin, MAX_REQUEST_CHANGES, Refusal } from '@team-attendance/rules';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import DraftPunches from '../../components/corrections/DraftPunches';
import TotalsPreview from '../../components/corrections/TotalsPreview';
import {
  Banner,
  Button,
  Card,
  QueryState,
  Screen,
  Stepper,
  TextField,
  toast,
  useLeaveGuard,
  useSubmit,
} from '../../components/ui';
import { likelyNextType } from '../../store/days/correctionDraft';
import { useCorrection } from '../../store/days/useCorrection';
import { useCorrectionCatalog } from '../../store/days/useCorrectionCatalog';
import { useDayOwner } from '../../store/days/useDays';
import { useOwnDays } from '../../store/offline/useOwnTime';
import { useSession } from '../../store/session/SessionContext';
import { describePunchChange } from '../../words/changes';
import { wordReason } from '../../words/earlier';
import { formatDate } from '../../words/format';
import { DraftPunchSheet, DraftShiftSheet } from './DraftSheets';

const asCorrection = () => ({
  title: t`Correct punches`,
  reasonLabel: t`Reason`,
  reasonHint: t`The member sees this, with the original times.`,
  saveTitle: (count) => plural(count, { one: 'Save # change', other: 'Save # changes' }),
  saveShiftTitle: t`Save the shift`,
  done: t`Correction saved`,
});

const asRequest = () => ({
  title: t`Ask for a fix`,
  reasonLabel: t`Reason`,
  reasonHint: t`Nothing moves until an admin approves.`,
  saveTitle: () => t`Send request`,
  saveShiftTitle: t`Send request`,
  done: t`Request saved`,
});

const asMessage = () => ({
  ...asRequest(),
  reasonLabel: t`Message`,
  reasonHint: t`A message alone adds no hours. An admin enters the times, or replies.`,
  saveTitle: () => t`Send message`,
});

const tooMany = (limit) =>
  plural(limit, {
    one: 'A request holds up to # change.',
    other: 'A request holds up to # changes.',
  });

/**
 * Changes to one day, saved together: an admin's correction, or a member's request. The route's `start`
 * is where to begin: `{punchId}` for a saved punch, `{type, ...}` for a new one (see PunchSheet),
 * `{shift: true}` for a whole shift, or `{changes}` that are already made. It may suggest a `reason`.
 * The route's `asks` makes it a request, which may take the place of the refused one of `refusedId`.
 * With `answers`, a request's `{id, reason}`, the correction is the answer to it.
 */
export default function CorrectionScreen({ navigation, route }) {
  return <DayDraft key={route.params.date} {...{ navigation, route }} />;
}

function DayDraft({ navigation, route }) {
  const { date, start, asks, answers, refusedId } = route.params;
  const { member, calendar, engine } = useSession();
  const owner = useDayOwner(route.params.memberId);
  const isRequest = Boolean(asks) || !isAdmin(member);
  const [opened, setOpened] = useState(
    start?.punchId || start?.type || start?.shift ? start : null,
  );
  const [isWriting, setIsWriting] = useState(start?.changes?.length === 0);
  const savesInSheet = Boolean(opened?.shift) && opened === start;
  const [isSaved, setIsSaved] = useState(false);
  const draft = useCorrection({
    ...{ memberId: owner.id, date, isRequest, answersId: answers?.id },
    ...{ firstChanges: start?.changes, isSheetOpen: Boolean(opened) },
  });
  const { query, held, changes, preview, byOthers } = draft;
  const asAsked = changes.length > 0 ? asRequest : asMessage;
  const words = isRequest ? asAsked() : asCorrection();
  const catalog = useCorrectionCatalog(changes, query.data);
  const [ownDay] = useOwnDays(date, date).days;
  const shiftToSave = useRef([]);
  const form = useForm({ defaultValues: { reason: wordReason(start?.reason ?? held.reason) } });
  const { submit, busy, error } = useSubmit(form, async ({ reason }) => {
    const wasSaved = await draft.save(reason, shiftToSave.current.splice(0));
    if (refusedId) await engine.discard(refusedId);
    setIsSaved(wasSaved);
  });

  const isDone = isSaved || (draft.hasArrived && !busy && !opened);
  const isBegun = draft.isChanged || form.formState.isDirty;
  const { done } = isRequest ? asRequest() : asCorrection();
  useLeaveGuard(isBegun && !isDone);
  // Leaves a render later, once the guard has been lifted.
  useEffect(() => {
    if (!isDone) return;
    toast(done);
    navigation.goBack();
  }, [isDone, done, navigation]);

  // An error about the draft as it was must not outlast its mending.
  function open(sheet) {
    form.clearErrors('root');
    setOpened(sheet);
  }

  // The shift joins the draft, so that after a failure the screen carries on with it.
  function saveShift(reason, shiftChanges) {
    const { conflict } = draft.previewWith(shiftChanges);
    if (conflict) throw new Refusal('conflict', conflict);
    form.setValue('reason', reason);
    shiftToSave.current = shiftChanges;
    return submit();
  }

  function renderSheet() {
    const shared = { draft, date, catalog, onClose: () => setOpened(null) };
    if (!opened.shift) return <DraftPunchSheet {...shared} opened={opened} />;
    return (
      <DraftShiftSheet
        {...{ ...shared, isRequest }}
        detail={`${owner.name} · ${formatDate(date)}`}
        reason={opened.reason}
        saving={savesInSheet ? { title: words.saveShiftTitle, onSave: saveShift } : undefined}
      />
    );
  }

  const memberName = owner.name;
  const renderDraft = () => (
    <>
      {isRequest && Boolean(held.reason) && (
        <Banner
          text={t`Your request about this day is waiting. What you change here goes into it.`}
        />
      )}
      {answers && <Banner title={t`${memberName} wrote`} text={`“${answers.reason}”`} />}
      <DraftPunches
        {...{ date, calendar }}
        names={catalog}
        rows={preview.rows}
        onOpen={({ punch }) => open({ punchId: punch.id })}
        onAdd={() => open({ type: likelyNextType(preview.rows), choosesType: true })}
        onAddShift={() => open({ shift: true })}
      />
      {changes.length > 0 &&
        preview.days?.map((compared) => (
          <TotalsPreview
            key={compared.after.date}
            {...{ ...compared, isRequest }}
            siteOf={catalog.siteOf}
          />
        ))}
      {canSave && (
        <Card>
          <TextField
            control={form.control}
            name="reason"
            label={words.reasonLabel}
            autoFocus={isWriting && !draft.isChanged}
            rule={fields.reason}
            hint={words.reasonHint}
          />
        </Card>
      )}
      {isRequest && !canSave && (
        <Button
          variant="quiet"
          title={t`Write a message instead`}
          onPress={() => setIsWriting(true)}
        />
      )}
      {opened && renderSheet()}
    </>
  );

  const canSave = Boolean(preview) && (draft.isChanged || (isRequest && isWriting));
  const problem =
    preview?.conflict ??
    (isRequest && changes.length > MAX_REQUEST_CHANGES && tooMany(MAX_REQUEST_CHANGES));
  const isStale = byOthers.length > 0 && changes.length > 0;
  const footer = canSave && !savesInSheet && (
    <Button
      grow
      icon="checkmark"
      title={words.saveTitle(changes.length)}
      disabled={Boolean(problem) || isStale}
      busy={busy}
      onPress={submit}
    />
  );

  const notice = isStale ? (
    <Banner
      tone="red"
      title={t`Changed since you opened this`}
      text={byOthers
        .map((each) => describePunchChange(each, { calendar, date, ...catalog }))
        .join('\n')}
      action={{ title: t`Keep mine`, onPress: draft.keepMine }}
    />
  ) : (
    <Banner tone="red" text={isDone ? null : problem || error} />
  );

  const isCutOff = ownDay?.punches.some(({ pending }) => pending) || query.error || query.isPaused;
  const stepBy = (days) =>
    isBegun || answers
      ? undefined
      : () => navigation.setParams({ date: addDays(date, days), start: undefined });
  return (
    <Screen title={words.title} {...{ notice, footer }}>
      <Stepper
        unit="date"
        eyebrow={owner.name}
        title={formatDate(date)}
        onPrevious={stepBy(-1)}
        onNext={date < calendar.dateOf(Date.now()) ? stepBy(1) : undefined}
      />
      {owner.isOwn && !isRequest && Boolean(isCutOff) && (
        <Banner
          tone="amber"
          text={t`A correction needs a signal, and leaves out what this phone has yet to send.`}
          action={{ title: t`Ask for a fix`, onPress: () => navigation.setParams({ asks: true }) }}
        />
      )}
      <QueryState query={query}>{renderDraft}</QueryState>
    </Screen>
  );
}

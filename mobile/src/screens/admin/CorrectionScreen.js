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
import { formatCount, formatDate } from '../../words/format';
import { DraftPunchSheet, DraftShiftSheet } from './DraftSheets';

const AS_CORRECTION = {
  title: 'Correct punches',
  reasonHint: 'The member sees this, with the original times.',
  saveTitle: (count) => `Save ${formatCount(count, 'change')}`,
  saveShiftTitle: 'Save the shift',
  done: 'Correction saved',
};

const AS_REQUEST = {
  title: 'Ask for a fix',
  reasonHint: 'Nothing moves until an admin approves.',
  saveTitle: () => 'Send request',
  saveShiftTitle: 'Send request',
  done: 'Request saved',
};

const TOO_MANY = `A request holds up to ${MAX_REQUEST_CHANGES} changes.`;

/**
 * Changes to one day, saved together: an admin's correction, or a member's request. The route's `start`
 * is where to begin: `{punchId}` for a saved punch, `{type, ...}` for a new one (see PunchSheet),
 * `{shift: true}` for a whole shift, or `{changes}` that are already made. It may suggest a `reason`.
 * The route's `asks` makes it a request.
 */
export default function CorrectionScreen({ navigation, route }) {
  return <DayDraft key={route.params.date} {...{ navigation, route }} />;
}

function DayDraft({ navigation, route }) {
  const { date, start, asks } = route.params;
  const { member, calendar } = useSession();
  const owner = useDayOwner(route.params.memberId);
  const isRequest = Boolean(asks) || !isAdmin(member);
  const words = isRequest ? AS_REQUEST : AS_CORRECTION;
  const [opened, setOpened] = useState(start?.changes ? null : start);
  const savesInSheet = Boolean(opened?.shift) && opened === start;
  const [isSaved, setIsSaved] = useState(false);
  const draft = useCorrection({
    ...{ memberId: owner.id, date, isRequest },
    ...{ firstChanges: start?.changes, isSheetOpen: Boolean(opened) },
  });
  const { query, changes, preview, byOthers } = draft;
  const catalog = useCorrectionCatalog(changes, query.data);
  const [ownDay] = useOwnDays(date, date).days;
  const shiftToSave = useRef([]);
  const form = useForm({ defaultValues: { reason: start?.reason ?? '' } });
  const { submit, busy, error } = useSubmit(form, async ({ reason }) =>
    setIsSaved(await draft.save(reason, shiftToSave.current.splice(0))),
  );

  const isDone = isSaved || (draft.hasArrived && !busy && !opened);
  const isBegun = changes.length > 0 || form.formState.isDirty;
  useLeaveGuard(isBegun && !isDone);
  // Leaves a render later, once the guard has been lifted.
  useEffect(() => {
    if (!isDone) return;
    toast(words.done);
    navigation.goBack();
  }, [isDone, words, navigation]);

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
        saving={savesInSheet ? { title: words.saveShiftTitle, onSave: saveShift } : undefined}
      />
    );
  }

  const renderDraft = () => (
    <>
      {isRequest && ownDay?.requests?.some(({ state }) => state === 'waiting') && (
        <Banner text="A request for this day is waiting. What it asks for is not shown here." />
      )}
      <DraftPunches
        {...{ date, calendar }}
        names={catalog}
        rows={preview.rows}
        onOpen={({ punch }) => setOpened({ punchId: punch.id })}
        onAdd={() => setOpened({ type: likelyNextType(preview.rows), choosesType: true })}
        onAddShift={() => setOpened({ shift: true })}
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
            label="Reason"
            rule={fields.reason}
            hint={words.reasonHint}
          />
        </Card>
      )}
      {opened && renderSheet()}
    </>
  );

  // A request with no changes is a plain message.
  const canSave = Boolean(preview) && (isRequest || changes.length > 0);
  const problem =
    preview?.conflict ?? (isRequest && changes.length > MAX_REQUEST_CHANGES && TOO_MANY);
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
      title="Changed since you opened this"
      text={byOthers
        .map((each) => describePunchChange(each, { calendar, date, ...catalog }))
        .join('\n')}
      action={{ title: 'Keep mine', onPress: draft.keepMine }}
    />
  ) : (
    <Banner tone="red" text={isDone ? null : problem || error} />
  );

  const isCutOff = ownDay?.punches.some(({ pending }) => pending) || query.error || query.isPaused;
  const stepBy = (days) =>
    isBegun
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
          text="A correction needs a signal, and leaves out what this phone has yet to send."
          action={{ title: 'Ask for a fix', onPress: () => navigation.setParams({ asks: true }) }}
        />
      )}
      <QueryState query={query}>{renderDraft}</QueryState>
    </Screen>
  );
}

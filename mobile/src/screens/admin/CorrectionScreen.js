import { fields, refuseFuture } from '@team-attendance/rules';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import DraftPunches from '../../components/corrections/DraftPunches';
import PunchSheet from '../../components/corrections/PunchSheet';
import TotalsPreview from '../../components/corrections/TotalsPreview';
import {
  Banner,
  Button,
  Card,
  QueryState,
  Screen,
  TextField,
  toast,
  useLeaveGuard,
  useSubmit,
} from '../../components/ui';
import { newId } from '../../platform/ids';
import { editOf, likelyNextType } from '../../store/days/correctionDraft';
import { useCorrection } from '../../store/days/useCorrection';
import { useDayOwner } from '../../store/days/useDays';
import { useNames } from '../../store/offline/useNames';
import { useOwnDays } from '../../store/offline/useOwnTime';
import { useSitePicker } from '../../store/offline/useSitePicker';
import { useSession } from '../../store/session/SessionContext';
import { formatCount, formatDate } from '../../words/format';
import { PUNCH_WORDS } from '../../words/punches';

/**
 * An admin's changes to one day, saved together. The route's `start` opens a punch at once:
 * `{punchId}` for a saved one, or `{type, date?, detail?, vehicleId?}` for a new one.
 */
export default function CorrectionScreen({ navigation, route }) {
  const { memberId, date, start = null } = route.params;
  const { calendar } = useSession();
  const { siteOf } = useNames();
  const sites = useSitePicker();
  const owner = useDayOwner(memberId);
  const { query, changes, preview, put, undo, save } = useCorrection(memberId, date);
  const isUnsent =
    useOwnDays(date, date).days[0]?.punches.some(({ pending }) => pending) && owner.isOwn;
  const [opened, setOpened] = useState(start);
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({ defaultValues: { reason: '' } });
  const { submit, busy, error } = useSubmit(form, async ({ reason }) => {
    await save(reason);
    toast('Correction saved');
    setIsSaved(true);
  });

  useLeaveGuard(changes.length > 0 && !isSaved);
  // Leaves a render later, once the guard has been lifted.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function renderSheet() {
    const row = preview.rows.find(({ punch }) => punch.id === opened.punchId);
    if (opened.punchId && !row) return null;
    const close = () => setOpened(null);
    const closing = (action) => () => {
      action();
      close();
    };
    function enter(entered) {
      refuseFuture(entered.deviceTime, Date.now());
      if (!row?.saved) {
        const { id = newId(), vehicleId } = row?.punch ?? opened;
        return put({ op: 'add', id, vehicleId, ...entered });
      }
      const edit = editOf(row.saved, entered);
      return edit ? put(edit) : undo(row.saved.id);
    }
    const newTitle = () =>
      opened.choosesType ? 'Add a punch' : `Add ${PUNCH_WORDS[opened.type].toLowerCase()}`;
    const canVoid = row?.saved && row.change?.op !== 'void';
    return (
      <PunchSheet
        {...{ calendar, sites, siteOf }}
        title={row ? PUNCH_WORDS[row.punch.type] : newTitle()}
        detail={opened.detail}
        punch={row?.punch ?? opened}
        choosesType={opened.choosesType}
        date={opened.date ?? date}
        today={calendar.dateOf(Date.now())}
        onDone={enter}
        onUndo={row?.change && closing(() => undo(row.punch.id))}
        onVoid={canVoid && closing(() => put({ op: 'void', punchId: row.punch.id }))}
        onClose={close}
      />
    );
  }

  const renderDraft = () => (
    <>
      {isUnsent && (
        <Banner
          tone="amber"
          text="This phone has yet to send part of this day. What it still holds is not shown here."
        />
      )}
      <DraftPunches
        {...{ date, calendar, siteOf }}
        rows={preview.rows}
        onOpen={({ punch }) => setOpened({ punchId: punch.id })}
        onAdd={() => setOpened({ type: likelyNextType(preview.rows), choosesType: true })}
      />
      {changes.length > 0 && (
        <>
          {preview.days?.map((compared) => (
            <TotalsPreview key={compared.after.date} {...compared} siteOf={siteOf} />
          ))}
          <Card>
            <TextField
              control={form.control}
              name="reason"
              label="Reason"
              rule={fields.reason}
              hint="The member sees this, with the original times."
            />
          </Card>
        </>
      )}
      {opened && renderSheet()}
    </>
  );

  const footer = preview && changes.length > 0 && (
    <Button
      grow
      icon="checkmark"
      title={`Save ${formatCount(changes.length, 'change')}`}
      disabled={Boolean(preview.conflict)}
      busy={busy}
      onPress={submit}
    />
  );

  return (
    <Screen
      eyebrow={owner.name}
      title={`Correct ${formatDate(date)}`}
      notice={<Banner tone="red" text={isSaved ? null : (preview?.conflict ?? error)} />}
      footer={footer}
    >
      <QueryState query={query}>{renderDraft}</QueryState>
    </Screen>
  );
}

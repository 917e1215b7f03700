import { t } from '@lingui/core/macro';

import PunchSheet from '../../components/corrections/PunchSheet';
import ShiftSheet from '../../components/corrections/ShiftSheet';
import TotalsPreview from '../../components/corrections/TotalsPreview';
import { Banner } from '../../components/ui';
import { newId } from '../../platform/ids';
import { changesForShift, editOf } from '../../store/days/correctionDraft';
import { nameOfPunch, titleToAdd } from '../../words/flags';

// The sheets of the Correction screen. `draft` is what useCorrection gives.

/** Enters the `opened` punch into the draft: a saved or added one by `punchId`, or else a new one. */
export function DraftPunchSheet({ opened, draft, date, catalog, onClose }) {
  const { preview, hours, put, undo } = draft;
  const row = preview.rows.find(({ punch }) => punch.id === opened.punchId);
  if (opened.punchId && !row) return null;
  const others = preview.rows
    .filter((each) => each !== row && !each.punch.rejectReason)
    .map(({ punch }) => punch);

  const closing = (action) => () => {
    action();
    onClose();
  };

  function enter(entered) {
    if (!row?.saved) return put({ op: 'add', id: row?.punch.id ?? newId(), ...entered });
    const edit = editOf(row.saved, entered);
    return edit ? put(edit) : undo(row.saved.id);
  }

  const newTitle = () => (opened.choosesType ? t`Add a punch` : titleToAdd(opened.type));
  const canVoid = row?.saved && row.change?.op !== 'void';
  return (
    <PunchSheet
      {...{ catalog, onClose }}
      title={row ? nameOfPunch(row.punch.type) : newTitle()}
      punch={row ? { ...row.punch, siteName: row.change?.siteName } : opened}
      day={{ date, hours, others }}
      onDone={enter}
      onUndo={row?.change && closing(() => undo(row.punch.id))}
      onVoid={canVoid && closing(() => put({ op: 'void', punchId: row.punch.id }))}
    />
  );
}

/** Adds a shift to the draft. With `saving`, `{title, onSave(reason, changes)}`, it is saved at once. */
export function DraftShiftSheet({ draft, catalog, saving, isRequest, ...props }) {
  function renderPreview(shift) {
    const { days = [], conflict } = draft.previewWith(changesForShift(shift, newId));
    const { siteId, siteName } = shift.site;
    const siteOf = (id) => ({
      ...catalog.siteOf(id),
      ...(siteName && id === siteId && { name: siteName }),
    });
    return (
      <>
        <Banner tone="red" text={conflict} />
        {days.map((compared) => (
          <TotalsPreview key={compared.after.date} {...compared} {...{ siteOf, isRequest }} />
        ))}
      </>
    );
  }

  function finish(shift, reason) {
    const changes = changesForShift(shift, newId);
    return saving ? saving.onSave(reason, changes) : draft.put(...changes);
  }

  return (
    <ShiftSheet
      {...{ catalog, renderPreview, ...props }}
      hours={draft.hours}
      saveTitle={saving?.title}
      onDone={finish}
    />
  );
}

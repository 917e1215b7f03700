import { mayRelabel } from '@team-attendance/rules';
import { useState } from 'react';

import { explainFailure, toast } from '../../components/ui';
import { keyOfOtherSite } from '../../store/offline/homeQuestions';
import { dismiss } from '../../store/offline/useDismissed';
import { usePunch } from '../../store/offline/usePunch';
import { useSession } from '../../store/session/SessionContext';
import { HELD_BY_ADMIN, LOCATION_EXPLANATION } from '../../words/punches';

const LABEL_OF_SHEET = { site: 'siteId', vehicle: 'vehicleId', workType: 'workType' };

/**
 * Home's taps and label changes for `shift` (see useShift). `failure` stays until the next action:
 * a member who pockets the phone must still find out that a tap failed.
 */
export function useHomeActions({ status, day, segment, stay, question }, openSheet) {
  const { engine } = useSession();
  // On a small phone, Home's own explanation may be below the fold.
  const punching = usePunch({ onFirstLocate: () => toast(LOCATION_EXPLANATION) });
  const [failure, setFailure] = useState(null);

  const showFailure = (error) => setFailure(explainFailure(error));
  const clearFailure = () => setFailure(null);
  const shown = (saving) => saving.then(clearFailure, showFailure);

  async function tap(action, chosen) {
    const plan = await punching.tap({ action, ...chosen, afterLongShift: Boolean(question) });
    // Null is the second half of a double tap, which must not hide what the first half said.
    if (!plan) return;
    clearFailure();
    if (question) openSheet({ name: 'clockOut', shiftId: question.end.id });
  }

  /** Whether the open segment's label can still be changed, which an admin's correction of it ends. */
  function isFree(label) {
    const punches =
      label === 'siteId' ? stay.punches : day.punches.filter(({ id }) => id === segment.punchId);
    return punches.every((punch) => mayRelabel(punch, label));
  }

  /** Says so before a choice is made, if that could not be saved. A new work type can always begin. */
  function open(name) {
    const label = LABEL_OF_SHEET[name];
    const canBeginAnew = name === 'workType' && segment?.kind === 'work';
    const isHeld = Boolean(segment && label) && !isFree(label);
    if (isHeld && !canBeginAnew) return setFailure(HELD_BY_ADMIN);
    return openSheet({ name, isHeld });
  }

  async function saveSite(site) {
    if (!segment) return punching.chooseForNextShift(site);
    for (const { id } of stay.punches) await punching.relabel(id, site);
    // Whatever was chosen answers "You seem to be at…".
    if (stay.punches[0].type === 'clock_in') await dismiss(engine, keyOfOtherSite(segment));
  }

  const saveLabel = (label) =>
    segment ? punching.relabel(segment.punchId, label) : punching.chooseForNextShift(label);

  async function saveWorkType(workType, onlyFromNow) {
    const isNewStretch = onlyFromNow && workType !== segment.workType;
    if (status === 'on_break')
      await punching.chooseForAfterBreak(isNewStretch ? { workType } : null);
    else if (isNewStretch) await punching.tap({ action: 'site_switch', workType });
    if (!onlyFromNow) await saveLabel({ workType });
  }

  return {
    failure,
    open,
    showFailure,
    clearFailure,
    tap: (action, chosen) => tap(action, chosen).catch(showFailure),
    setSite: (site) => shown(saveSite(site)),
    setVehicle: (vehicleId) => shown(saveLabel({ vehicleId })),
    pickWorkType: (...choice) => shown(saveWorkType(...choice)),
    // This one rejects, so that its form can show why and keep what was typed.
    saveWorkType: (...choice) => saveWorkType(...choice).then(clearFailure),
    sayStillWorking: (isSo) => shown(punching.sayStillWorking(isSo)),
  };
}

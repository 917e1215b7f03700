import { t } from '@lingui/core/macro';
import { mayRelabel, TAPS } from '@team-attendance/rules';

import { explainFailure, toast } from '../../components/ui';
import { locate } from '../../platform/location';
import { keyOfOtherSite } from '../../store/offline/homeQuestions';
import { dismiss } from '../../store/offline/useDismissed';
import { locationNoticeOf } from '../../store/offline/useLocationNotice';
import { presentShift } from '../../store/offline/useShift';
import { heldByAdmin, locationExplanation } from '../../words/punches';

const LABEL_OF_SHEET = { site: 'siteId', vehicle: 'vehicleId', workType: 'workType' };

/** Whether the open segment's label can still be changed, which an admin's correction of it ends. */
function isFree(label, { day, segment, stay }) {
  const punches =
    label === 'siteId' ? stay.punches : day.punches.filter(({ id }) => id === segment.punchId);
  return punches.every((punch) => mayRelabel(punch, label));
}

/**
 * Home's taps and label changes. Each reads the shift when it runs, so no button is drawn again to
 * keep them current. Their trouble, `{failure}` or `{leftOut}`, stays until the next action: whoever
 * pockets the phone must still find out that a tap failed, or missed someone.
 */
export function createHomeActions(engine, { openSheet, setTrouble }) {
  const shift = () => presentShift(engine.getState());
  const showFailure = (error) => setTrouble({ failure: explainFailure(error) });
  const clearTrouble = () => setTrouble(null);
  const shown = (saving) => saving.then(clearTrouble, showFailure);

  function explainAndLocate(watch) {
    const isUnexplained = locationNoticeOf(engine.getState()) === 'explanation';
    // A more urgent notice may have kept Home's own explanation out of view.
    if (isUnexplained) toast(locationExplanation());
    return locate(watch);
  }

  const askForEnd = ({ end } = shift().question) =>
    openSheet({ name: 'clockOut', shiftId: end.id });

  /** Says who a tap left out, once it is saved. Rejects as it does. */
  async function report(tapping) {
    const plan = await tapping;
    // Null is the second half of a double tap, which must not hide what the first half said.
    if (plan) setTrouble(plan.leftOut.length > 0 ? { leftOut: plan.leftOut } : null);
    return plan;
  }

  async function tap(action, chosen) {
    const question = TAPS[action].opensShift && shift().question;
    const request = { action, ...chosen, afterLongShift: Boolean(question) };
    const plan = await report(engine.tap(request, explainAndLocate));
    if (plan && question) askForEnd(question);
  }

  async function undo() {
    if (await engine.undo()) toast(t`Your last tap is undone`);
  }

  /** Says so before a choice is made, if that could not be saved. A new work type can always begin. */
  function open(name) {
    const { segment } = shift();
    const label = LABEL_OF_SHEET[name];
    const canBeginAnew = name === 'workType' && segment?.kind === 'work';
    const isHeld = Boolean(segment && label) && !isFree(label, shift());
    if (isHeld && !canBeginAnew) return setTrouble({ failure: heldByAdmin() });
    return openSheet({ name, isHeld });
  }

  async function saveSite(site) {
    const { segment, stay } = shift();
    if (!segment) return engine.chooseForNextShift(site);
    await engine.relabelVisit(
      stay.punches.map(({ id }) => id),
      site,
    );
    // Whatever was chosen answers "You seem to be at…".
    if (stay.punches[0].type === 'clock_in') await dismiss(engine, keyOfOtherSite(segment));
  }

  function saveLabel(label) {
    const { segment } = shift();
    return segment ? engine.relabel(segment.punchId, label) : engine.chooseForNextShift(label);
  }

  async function saveWorkType(workType, onlyFromNow) {
    const { status, segment } = shift();
    const isNewStretch = onlyFromNow && workType !== segment.workType;
    if (status === 'on_break') await engine.chooseForAfterBreak(isNewStretch ? { workType } : null);
    else if (isNewStretch) await engine.tap({ action: 'site_switch', workType });
    if (!onlyFromNow) await saveLabel({ workType });
  }

  return {
    open,
    openSheet,
    askForEnd,
    report,
    showFailure,
    clearTrouble,
    tap: (action, chosen) => tap(action, chosen).catch(showFailure),
    undo: () => shown(undo()),
    takeAlong: (people) => shown(engine.chooseCrew(people.map(({ memberId }) => memberId))),
    setSite: (site) => shown(saveSite(site)),
    setVehicle: (vehicleId) => shown(saveLabel({ vehicleId })),
    pickWorkType: (...choice) => shown(saveWorkType(...choice)),
    // This one rejects, so that its form can show why and keep what was typed.
    saveWorkType: (...choice) => saveWorkType(...choice).then(clearTrouble),
    sayStillWorking: (isSo) => shown(engine.sayStillWorking(isSo)),
  };
}

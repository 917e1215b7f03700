import { useState } from 'react';

import { toast } from '../../components/ui';
import { usePunch } from '../../store/offline/usePunch';
import { useSession } from '../../store/session/SessionContext';
import { formatDateTime } from '../../words/format';
import { LOCATION_EXPLANATION } from '../../words/punches';

/**
 * Home's taps and label changes for `shift` (see useShift). `notice` is a Banner's props, and stays
 * until the next action: a member who pockets the phone must still find out that a tap failed.
 */
export function useHomeActions({ segment, labels }) {
  const { calendar } = useSession();
  // On a small phone, Home's own explanation may be below the fold.
  const punching = usePunch({ onFirstLocate: () => toast(LOCATION_EXPLANATION) });
  const [notice, setNotice] = useState(null);

  const showFailure = (error) => setNotice({ tone: 'red', text: error.message });
  const clearNotice = () => setNotice(null);

  function showOutcome(plan) {
    // Null is the second half of a double tap, which must not hide what the first half said.
    if (!plan) return;
    if (!plan.aheadOfClock) return clearNotice();
    const time = formatDateTime(plan.punches[0].deviceTime, calendar);
    setNotice({
      tone: 'amber',
      title: "Check this phone's clock",
      text: `It is behind your last punch, so this one was saved as ${time}.`,
    });
  }

  function tap(action, chosen) {
    // The work that was named for a trip is the work done on arriving there.
    const isPlannedArrival =
      action === 'arrive' && (chosen?.siteId ?? labels.siteId) === labels.siteId;
    const carried = isPlannedArrival && { workType: labels.workType };
    return punching.tap({ action, ...carried, ...chosen }).then(showOutcome, showFailure);
  }

  function saveLabels(changes) {
    const isSite = 'siteId' in changes;
    if (segment) return punching.relabel(isSite ? segment.sitePunchId : segment.punchId, changes);
    const isOtherSite = isSite && changes.siteId !== labels.siteId;
    return punching.chooseForNextShift({ ...(isOtherSite && { workType: null }), ...changes });
  }

  return {
    notice,
    tap,
    setLabels: (changes) => saveLabels(changes).then(clearNotice, showFailure),
    // These two reject, so that their forms can show why and keep what was typed.
    saveWorkType: (workType) => saveLabels({ workType }).then(clearNotice),
    clockOutAt: (at) => punching.tap({ action: 'clock_out', at }).then(showOutcome),
  };
}

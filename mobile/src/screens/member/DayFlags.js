import { t } from '@lingui/core/macro';
import {
  flagKindOf,
  isAdmin,
  isSmallStake,
  mayVouchFor,
  partOn,
  replayLog,
  splitByDate,
  stakesOf,
  withStakes,
} from '@team-attendance/rules';
import { useState } from 'react';

import FlagsCard from '../../components/days/FlagsCard';
import UnpaidSheet from '../../components/days/UnpaidSheet';
import { confirm, toast, useAction } from '../../components/ui';
import { mendOf } from '../../store/days/mends';
import { useDayRequests } from '../../store/days/useDayRequests';
import { useHours } from '../../store/days/useHours';
import { useAnswers } from '../../store/days/useReview';
import { isCauseAskedAbout } from '../../store/offline/askedFor';
import { useSession } from '../../store/session/SessionContext';
import { describeCauses } from '../../words/flags';
import { formatDuration } from '../../words/format';
import { describeStakes, describeUnpaid } from '../../words/stakes';

function stakesIn({ date, punches, causes }, hours) {
  const part = partOn(splitByDate(replayLog(punches, hours)), date);
  return stakesOf(withStakes(causes, part, hours));
}

/** A day's flags, each with its mend, and Accept for whoever may. `onMend` gets the mend's `start`. */
export default function DayFlags({ day, owner, onMend }) {
  const { member, calendar } = useSession();
  const hours = useHours(owner.id);
  const requests = useDayRequests(owner.id, day.date);
  const answers = useAnswers();
  const [isWarning, setIsWarning] = useState(false);
  const worked = formatDuration(day.workedMin);
  const kept = t`The day stays at ${worked} worked.`;
  const stakes = hours && day.causes.length > 0 ? stakesIn(day, hours) : [];
  const lost = stakes.filter(({ effect }) => effect === 'unpaid');

  function rowOf(flag) {
    const causes = day.causes.filter((cause) => cause.flag === flag);
    const open = causes.find((cause) => !isCauseAskedAbout(cause, day, requests));
    const mend = onMend && open && flagKindOf(flag).memberMends && mendOf(open, day, calendar);
    function onPress() {
      setIsWarning(false);
      onMend(mend.start);
    }
    return {
      flag,
      ...describeCauses(causes, day, calendar),
      stake: describeStakes(
        stakes.filter((stake) => stake.flag === flag),
        calendar,
        day.date,
      ),
      note: !open && t`The request above is about this.`,
      aim: mend && JSON.stringify({ ...mend.start, reason: null }),
      mend: mend && { title: mend.title, onPress },
    };
  }
  const rows = day.flags.filter((flag) => !flagKindOf(flag).needsAnswer).map(rowOf);
  const unpaid = rows.filter(({ flag }) => lost.some((stake) => stake.flag === flag));

  async function acceptShown() {
    const changed = await answers.accept([{ ...day, memberId: owner.id }]);
    setIsWarning(false);
    if (changed > 0) toast(t`This day has changed. Look at it again.`, 'red');
    else toast(t`Day accepted`);
  }
  const acceptUnpaid = useAction(acceptShown);
  const accept = useAction(async () => {
    if (!isSmallStake(lost)) return setIsWarning(true);
    const text = [kept, describeUnpaid(lost)].filter(Boolean).join(' ');
    if (await confirm({ title: t`Accept this day as it is?`, text, confirmTitle: t`Accept` })) {
      await acceptShown();
    }
  });

  function withoutRepeatedMend(row, place) {
    // One's own clock-out is entered with the button above these, and needs no approval.
    const isOwnClockOut = day.isOnPhone && row.flag === 'missing_clock_out';
    const isRepeated = rows.slice(0, place).some(({ aim }) => aim === row.aim);
    return isOwnClockOut || isRepeated ? { ...row, mend: null } : row;
  }

  if (rows.length === 0) return null;
  return (
    <>
      <FlagsCard
        flags={rows.map(withoutRepeatedMend)}
        accept={mayVouchFor(member, owner.id) && { ...accept, disabled: !hours }}
        footnote={
          isAdmin(member)
            ? t`This is your own day, so an owner or another admin has to accept it.`
            : t`Your admins see this too.`
        }
      />
      {isWarning && (
        <UnpaidSheet
          detail={[describeUnpaid(lost), kept].filter(Boolean).join(' ')}
          flags={unpaid}
          accept={acceptUnpaid}
          onClose={() => setIsWarning(false)}
        />
      )}
    </>
  );
}

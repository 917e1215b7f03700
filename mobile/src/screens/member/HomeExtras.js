import { isRelabelledLate, mayRelabel } from '@team-attendance/rules';
import { memo } from 'react';

import DaySoFar from '../../components/home/DaySoFar';
import LooseEnds from '../../components/home/LooseEnds';
import { useAfterPaint } from '../../components/ui';
import { mendOf } from '../../store/days/mends';
import { looseEndsOf } from '../../store/offline/homeQuestions';
import { useDismissed } from '../../store/offline/useDismissed';
import { useNames } from '../../store/offline/useNames';
import { useOwnShift, useShift } from '../../store/offline/useShift';
import { useSession } from '../../store/session/SessionContext';
import TeamSetup from '../admin/TeamSetup';

/** A wrong site moves no time, so for a while it takes no admin. */
function isOwnToRelabel({ flag, punchId }, { punches }, now) {
  const punch = punches.find(({ id }) => id === punchId);
  return flag === 'far_from_site' && mayRelabel(punch, 'siteId') && !isRelabelledLate(punch, now);
}

const Extras = memo(function Extras({ shift, navigation, openSheet }) {
  const { member, calendar } = useSession();
  const { siteOf } = useNames();
  // While the buttons go for a crew alone, nothing else asks about the lead's own open shift.
  const question = useShift(({ isOwn }) => isOwn) ? shift.question : null;
  const items = looseEndsOf({ ...shift, question }, useDismissed());
  const openDay = (date) => navigation.navigate('Day', { date });

  function open({ date, end, cause, day }) {
    if (end) return openSheet({ name: 'clockOut', shiftId: end.id });
    if (!cause || !member.active) return openDay(date);
    if (isOwnToRelabel(cause, day, shift.now)) {
      return openSheet({ name: 'farSite', punchId: cause.punchId });
    }
    const { start } = mendOf(cause, day, calendar) ?? {};
    if (!start) return openDay(date);
    return navigation.navigate('Correction', { memberId: member.id, date, start });
  }

  return (
    <>
      <LooseEnds items={items} calendar={calendar} onOpen={open} />
      <TeamSetup />
      {shift.resumed?.isCounting !== false && (
        <DaySoFar day={shift.day} today={shift.today} siteOf={siteOf} onOpen={openDay} />
      )}
    </>
  );
});

/** What a punch does not need. It lies under Home's buttons, and is drawn just after them. */
export default function HomeExtras(props) {
  const shift = useAfterPaint(useOwnShift());
  return shift && <Extras shift={shift} {...props} />;
}

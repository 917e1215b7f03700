import { isOnTheClock, MINUTE } from '@team-attendance/rules';

import { formatAge, formatDate } from '../../words/format';
import FigureHero from '../days/FigureHero';
import { Pill } from '../ui';

/** `updatedAt` is when `members` were read, and `isFailing` says that the last try failed. */
export default function BoardHero({ members, today, now, updatedAt, isFailing }) {
  const isLive = !isFailing && now - updatedAt < MINUTE;
  const count = (wanted) => members.filter(({ status }) => status === wanted).length;
  const traveling = count('traveling');
  const detail = [formatDate(today, 'longDay'), traveling > 0 && `${traveling} traveling`];
  return (
    <FigureHero
      label="On the clock"
      value={`${members.filter(isOnTheClock).length} of ${members.length}`}
      detail={detail.filter(Boolean).join(' · ')}
      trailing={
        <Pill
          onDark
          dot
          tone={isLive ? 'green' : 'amber'}
          text={isLive ? 'Live' : `Updated ${formatAge(updatedAt, now)}`}
        />
      }
      figures={{
        Working: count('working') + traveling,
        'On break': count('on_break'),
        Done: count('done'),
        'Not started': count('not_started'),
      }}
    />
  );
}

import { plural, t } from '@lingui/core/macro';
import { isOnTheClock, MINUTE } from '@team-attendance/rules';

import { formatAge, formatDate } from '../../words/format';
import { statusWords } from '../../words/punches';
import FigureHero from '../days/FigureHero';
import { Pill } from '../ui';

/** `updatedAt` is when `members` were read, and `isFailing` says that the last try failed. */
export default function BoardHero({ members, today, now, updatedAt, isFailing }) {
  const isLive = !isFailing && now - updatedAt < MINUTE;
  const count = (wanted) => members.filter(({ status }) => status === wanted).length;
  const traveling = count('traveling');
  const detail = [
    formatDate(today, 'longDay'),
    traveling > 0 && plural(traveling, { one: '# traveling', other: '# traveling' }),
  ];
  const [present, total] = [members.filter(isOnTheClock).length, members.length];
  const age = formatAge(updatedAt, now);
  const statuses = statusWords();
  return (
    <FigureHero
      label={t`On the clock`}
      value={t`${present} of ${total}`}
      detail={detail.filter(Boolean).join(' · ')}
      trailing={
        <Pill
          onDark
          dot
          tone={isLive ? 'green' : 'amber'}
          text={
            isLive ? t({ message: 'Live', comment: 'The board is up to date' }) : t`Updated ${age}`
          }
        />
      }
      figures={{
        [statuses.working]: count('working') + traveling,
        [statuses.on_break]: count('on_break'),
        [statuses.done]: count('done'),
        [statuses.not_started]: count('not_started'),
      }}
    />
  );
}

import { isOnTheClock } from '../../utils/boardItems';
import { formatDate } from '../../utils/format';
import FigureHero from '../days/FigureHero';
import { Pill } from '../ui';

export default function BoardHero({ members, today, isLive }) {
  const count = (wanted) => members.filter(({ status }) => status === wanted).length;
  const traveling = count('traveling');
  const detail = [formatDate(today, 'dddd, MMMM D'), traveling > 0 && `${traveling} traveling`];
  return (
    <FigureHero
      label="On the clock"
      value={`${members.filter(isOnTheClock).length} of ${members.length}`}
      detail={detail.filter(Boolean).join(' · ')}
      trailing={
        <Pill onDark dot tone={isLive ? 'green' : 'amber'} text={isLive ? 'Live' : 'Not live'} />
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

import { periodOf } from '@team-attendance/rules';
import { useState } from 'react';

import FigureHero from '../../components/days/FigureHero';
import { siteTimeItems, sumOf } from '../../components/siteTime/siteTimeItems';
import TimeBarRow from '../../components/siteTime/TimeBarRow';
import { EmptyState, ListScreen, PeriodChooser, QueryState } from '../../components/ui';
import { useDays } from '../../store/days/useDays';
import { useNames } from '../../store/offline/useNames';
import { useOwnStatus } from '../../store/offline/useOwnTime';
import { useSiteTime } from '../../store/online/useBoard';
import { useSession } from '../../store/session/SessionContext';
import { formatDuration } from '../../words/format';

const ASSIGN_HINT = 'Open a day to assign this time to a site.';

export default function SiteTimeScreen({ navigation }) {
  const { org } = useSession();
  const { siteOf } = useNames();
  const { today } = useOwnStatus();
  const [period, setPeriod] = useState(() => periodOf(today, org));
  const [open, setOpen] = useState({});
  const query = useSiteTime(period);
  const days = useDays({ memberId: open.memberId, ...period, enabled: Boolean(open.memberId) });
  const sites = query.data ?? [];
  const [onSiteMin, travelMin] = [sumOf(sites, 'onSiteMin'), sumOf(sites, 'travelMin')];

  function press({ siteId, memberId, date, expanded }) {
    if (date) navigation.navigate('Day', { memberId, date });
    else if (memberId) setOpen(expanded ? { siteId } : { siteId, memberId });
    else setOpen(expanded ? {} : { siteId });
  }

  function renderItem(item) {
    if (item.isAwaited) return <QueryState query={days} />;
    const { name, color } = siteOf(item.siteId);
    const hint = item.depth === 0 && item.siteId === null && ASSIGN_HINT;
    return <TimeBarRow title={name} {...item} {...{ color, hint }} onPress={() => press(item)} />;
  }

  const header = (
    <>
      <PeriodChooser value={period} today={today} closings={org} onChange={setPeriod} />
      {sites.length > 0 && (
        <FigureHero
          label="Worked"
          value={formatDuration(onSiteMin + travelMin)}
          figures={{
            'On site': formatDuration(onSiteMin),
            Travel: formatDuration(travelMin),
            'Person-days': sumOf(sites, 'personDays'),
          }}
        />
      )}
    </>
  );

  return (
    <ListScreen
      query={query}
      header={header}
      items={siteTimeItems(sites, open, days.data)}
      renderItem={renderItem}
      empty={
        <EmptyState
          icon="bar-chart-outline"
          title="No time in these dates"
          text="Choose another period."
        />
      }
    />
  );
}

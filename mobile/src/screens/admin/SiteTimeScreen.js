import { t } from '@lingui/core/macro';
import { periodOf } from '@team-attendance/rules';
import { useState } from 'react';

import FigureHero from '../../components/days/FigureHero';
import { memberTimeItems } from '../../components/siteTime/memberTimeItems';
import { siteTimeItems, sumOf } from '../../components/siteTime/siteTimeItems';
import TimeBarRow from '../../components/siteTime/TimeBarRow';
import {
  Button,
  Chips,
  EmptyState,
  ListScreen,
  PeriodChooser,
  QueryState,
} from '../../components/ui';
import { useDays } from '../../store/days/useDays';
import { useNames } from '../../store/offline/useNames';
import { useOwnStatus } from '../../store/offline/useOwnTime';
import { useTeamTime } from '../../store/online/useBoard';
import { useMemberNames } from '../../store/online/useMembers';
import { useSession } from '../../store/session/SessionContext';
import { formatDuration } from '../../words/format';

const durationOf = (rows, key) => formatDuration(sumOf(rows, key));

/** `value` names the list in the server's reply. */
const views = () => [
  {
    value: 'sites',
    title: t`By site`,
    icon: 'location-outline',
    itemsOf: siteTimeItems,
    headlineOf: ({ sites, personDays }) => ({
      value: formatDuration(sumOf(sites, 'onSiteMin') + sumOf(sites, 'travelMin')),
      figures: {
        [t`On site`]: durationOf(sites, 'onSiteMin'),
        [t`Travel`]: durationOf(sites, 'travelMin'),
        [t`Person-days`]: personDays,
      },
    }),
  },
  {
    value: 'members',
    title: t`By person`,
    icon: 'people-outline',
    itemsOf: memberTimeItems,
    headlineOf: ({ members }) => ({
      value: durationOf(members, 'workedMin'),
      figures: {
        [t`Early`]: durationOf(members, 'earlyMin'),
        [t`Overtime`]: durationOf(members, 'overtimeMin'),
        [t`People`]: members.length,
      },
    }),
  },
];

export default function SiteTimeScreen({ navigation }) {
  const { org } = useSession();
  const { siteOf } = useNames();
  const nameOf = useMemberNames();
  const { today } = useOwnStatus();
  const [period, setPeriod] = useState(() => periodOf(today, org));
  const [by, setBy] = useState('sites');
  const view = views().find(({ value }) => value === by);
  const [open, setOpen] = useState({});
  const query = useTeamTime(by, period);
  const days = useDays({ memberId: open.memberId, ...period, enabled: Boolean(open.memberId) });
  const rows = query.data?.[by] ?? [];

  function chooseView(value) {
    setBy(value);
    setOpen({});
  }

  function press({ siteId, memberId, date, expanded }) {
    if (date) navigation.navigate('Day', { memberId, date });
    else if (memberId) setOpen(expanded ? { siteId } : { siteId, memberId });
    else setOpen(expanded ? {} : { siteId });
  }

  function renderItem(item) {
    const { siteId, depth } = item;
    if (item.isAwaited) return <QueryState query={days} />;
    if (item.isExport) {
      const start = () => navigation.navigate('Export', { siteId, period });
      return (
        <Button
          variant="secondary"
          icon="download-outline"
          title={t`Export this site`}
          onPress={start}
        />
      );
    }
    const { name, color } = siteId === undefined ? {} : siteOf(siteId);
    const hint = depth === 0 && siteId === null && t`Open a day to assign this time to a site.`;
    return <TimeBarRow title={name} {...item} {...{ color, hint }} onPress={() => press(item)} />;
  }

  const header = (
    <>
      <PeriodChooser value={period} today={today} closings={org} onChange={setPeriod} />
      {rows.length > 0 && <FigureHero label={t`Worked`} {...view.headlineOf(query.data)} />}
      <Chips label={t`View`} hideLabel grow options={views()} value={by} onChange={chooseView} />
    </>
  );

  return (
    <ListScreen
      query={query}
      header={header}
      items={view.itemsOf(rows, nameOf, open, days.data)}
      renderItem={renderItem}
      empty={
        <EmptyState
          icon="bar-chart-outline"
          title={t`No time in these dates`}
          text={t`Choose another period.`}
        />
      }
    />
  );
}

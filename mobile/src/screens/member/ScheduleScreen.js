import { plural, t } from '@lingui/core/macro';
import {
  CALENDAR_MONTHS,
  chartGroupsOf,
  isAdmin,
  periodOf,
  showsIn,
  windowAround,
} from '@team-attendance/rules';
import { useMemo, useState } from 'react';
import { ScrollView } from 'react-native';

import ItemFacts from '../../components/schedule/ItemFacts';
import ItemSheet from '../../components/schedule/ItemSheet';
import ScheduleChart from '../../components/schedule/ScheduleChart';
import ScheduleScope from '../../components/schedule/ScheduleScope';
import MoveDatesSheet from '../../components/schedule/MoveDatesSheet';
import { Button, EmptyState, QueryState, Screen, toast, useRoom } from '../../components/ui';
import { newId } from '../../platform/ids';
import { useOwnStatus } from '../../store/offline/useOwnTime';
import { inNameOrder, useSitePicker } from '../../store/offline/useSitePicker';
import { useSchedule } from '../../store/online/useSchedule';
import { useSession } from '../../store/session/SessionContext';
import { toggled } from '../../utils/toggled';

const dayOnly = (date) => ({ startDate: date, endDate: date });

/** The active sites, and the archived ones that have a schedule to read. */
function readableSites(sites, items) {
  const plannedIds = new Set(items.map(({ siteId }) => siteId));
  return sites
    .map((site) => ({ ...site, isPlanned: plannedIds.has(site.id) }))
    .filter(({ archived, isPlanned }) => isPlanned || !archived);
}

/** The site that was picked, else an active one with a schedule: the member's own if it has one. */
function siteToShow(sites, pickedId, ownId) {
  const planned = sites.filter(({ archived, isPlanned }) => isPlanned && !archived);
  const likely = planned.length > 0 ? planned : sites;
  return (
    sites.find(({ id }) => id === pickedId) ?? likely.find(({ id }) => id === ownId) ?? likely[0]
  );
}

function chartOf({ allSites, month }, { sites, site, items, today }) {
  if (allSites) {
    const shown = items.filter((item) => showsIn(item, month));
    const byName = sites.filter(({ isPlanned }) => isPlanned).sort(inNameOrder);
    return { groups: chartGroupsOf(byName, shown), window: month };
  }
  const groups = chartGroupsOf(site ? [site] : [], items);
  return { groups, window: windowAround(groups[0]?.items ?? [], today) };
}

export default function ScheduleScreen({ navigation }) {
  const canEdit = isAdmin(useSession().member);
  const { today, siteId: ownSiteId } = useOwnStatus();
  const allSites = useSitePicker({ withArchived: true });
  const schedule = useSchedule();
  const { isSideways } = useRoom();
  const [scope, setScope] = useState({
    allSites: false,
    siteId: null,
    month: periodOf(today, CALENDAR_MONTHS),
  });
  const [tickedIds, setSelectedIds] = useState();
  const [opened, setOpened] = useState(null);
  const [shifting, setShifting] = useState(false);

  const { items } = schedule;
  const sites = useMemo(() => readableSites(allSites, items), [allSites, items]);
  const site = siteToShow(sites, scope.siteId, ownSiteId);
  const { groups, window } = useMemo(
    () => chartOf(scope, { sites, site, items, today }),
    [scope, sites, site, items, today],
  );

  // Another admin may have deleted or moved one since it was ticked.
  const selectedIds = tickedIds?.filter((id) =>
    groups.some((group) => group.items.some((item) => item.id === id)),
  );

  if (!site) {
    const addSite = { title: t`Add a site`, onPress: () => navigation.navigate('Sites') };
    return (
      <Screen>
        <EmptyState
          icon="calendar-outline"
          title={t`No sites yet`}
          text={t`Each site has its own schedule.`}
          action={canEdit ? addSite : undefined}
        />
      </Screen>
    );
  }

  function changeScope(changes) {
    setScope({ ...scope, siteId: site.id, ...changes });
    setSelectedIds(undefined);
  }

  function press(item) {
    if (selectedIds) setSelectedIds(toggled(selectedIds, item.id));
    else setOpened({ item });
  }

  function startAdding() {
    const date = scope.allSites && !showsIn(dayOnly(today), window) ? window.from : today;
    // The id is made as the form opens, so that a retry after a lost reply adds nothing twice.
    const blank = { id: newId(), siteId: site.id, workType: '', status: 'planned', color: null };
    setOpened({ isNew: true, item: { ...blank, ...dayOnly(date) } });
  }

  /** Runs `change`, then says `words` and turns to the site where its result is. */
  const saving =
    (words, change) =>
    async (values = {}) => {
      await change(opened.item.id, values);
      changeScope({ siteId: values.siteId ?? site.id });
      toast(words);
    };

  async function shift(request) {
    await schedule.shift(request);
    setSelectedIds(undefined);
    const count = request.ids.length;
    toast(plural(count, { one: '# item shifted', other: '# items shifted' }));
  }

  const editing = (
    <>
      {groups.length > 0 && (
        <Button
          grow={!isSideways}
          variant="secondary"
          title={t`Select`}
          onPress={() => setSelectedIds([])}
        />
      )}
      <Button grow={!isSideways} icon="add" title={t`Add item`} onPress={startAdding} />
    </>
  );
  const selecting = selectedIds && (
    <>
      <Button variant="secondary" title={t`Cancel`} onPress={() => setSelectedIds(undefined)} />
      <Button
        grow={!isSideways}
        title={t`Shift by N days`}
        disabled={selectedIds.length === 0}
        onPress={() => setShifting(true)}
      />
    </>
  );

  // As it is now, should another admin have changed it since it was opened.
  const item = (!opened?.isNew && items.find(({ id }) => id === opened?.item.id)) || opened?.item;
  const selectedCount = selectedIds?.length;
  const isLoaded = schedule.query.data !== undefined;
  const buttons = canEdit && isLoaded && (selecting ?? editing);
  return (
    <Screen
      scroll={false}
      title={selectedIds && plural(selectedCount, { one: '# selected', other: '# selected' })}
      actions={isSideways && buttons}
      footer={!isSideways && buttons}
    >
      <ScheduleScope scope={scope} site={site} sites={sites} onChange={changeScope}>
        <QueryState query={schedule.query} />
      </ScheduleScope>
      {groups.length > 0 && (
        <ScheduleChart
          key={scope.allSites ? window.from : site.id}
          groups={groups}
          showsSites={scope.allSites}
          window={window}
          today={today}
          selectedIds={selectedIds}
          onPress={press}
        />
      )}
      {isLoaded && groups.length === 0 && (
        <ScrollView>
          <EmptyState
            icon="calendar-outline"
            title={scope.allSites ? t`Nothing planned this month` : t`Nothing planned here`}
            text={canEdit ? t`Add an item for each type of work.` : t`An admin adds the work.`}
          />
        </ScrollView>
      )}
      {opened && !canEdit && <ItemFacts item={item} onClose={() => setOpened(null)} />}
      {opened && canEdit && (
        <ItemSheet
          item={item}
          isNew={opened.isNew}
          sites={sites.filter(({ id, archived }) => !archived || id === item.siteId)}
          onCreate={saving(t`Item added`, (id, values) => schedule.create({ id, ...values }))}
          onChange={saving(t`Saved`, schedule.change)}
          onDuplicate={saving(t`Copy made`, schedule.duplicate)}
          onRemove={saving(t`Item deleted`, schedule.remove)}
          onClose={() => setOpened(null)}
        />
      )}
      {shifting && (
        <MoveDatesSheet
          ids={selectedIds ?? []}
          onShift={shift}
          onClose={() => setShifting(false)}
        />
      )}
    </Screen>
  );
}

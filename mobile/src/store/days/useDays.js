import { addDays, emptyDay, MINUTE, newestVersionOf, withFlagsFor } from '@team-attendance/rules';

import { listDayChanges, listDays, listPunches } from '../../api/dayCalls';
import { useOwnDays } from '../offline/useOwnTime';
import { queryKeys } from '../online/queryKeys';
import { useLiveQuery } from '../online/useLiveQuery';
import { useMemberNames } from '../online/useMembers';
import { useSession } from '../session/SessionContext';

const blankDay = (date) => ({ ...emptyDay(date), note: null, photos: [], punches: [] });
const byDate = (a, b) => a.date.localeCompare(b.date);

/** Whose days a screen shows: the signed-in member's, unless `memberId` names another. */
export function useDayOwner(memberId) {
  const { member } = useSession();
  const isOwn = !memberId || memberId === member.id;
  const nameOf = useMemberNames();
  const id = memberId ?? member.id;
  return { id, name: nameOf(id, isOwn ? member.displayName : undefined), isOwn };
}

/** What the phone itself knows of a range: its `days` there, if it holds any part of it. */
function useSavedPart(memberId, from, to) {
  const { member, engine } = useSession();
  const { days, savedFrom } = useOwnDays(from, to);
  const holds = (date) => memberId === member.id && (!savedFrom || date >= savedFrom);
  const shown = (day) => withFlagsFor(member, day);
  const saved = days.filter(({ date }) => holds(date)).map(shown);
  return { days: saved, holds, shown, savedFrom, refetch: engine.sync };
}

/** A member's days in date order, as a query. One's own come from the phone as far as it has them. */
export function useDays({ memberId, from, to, enabled = true }) {
  const saved = useSavedPart(memberId, from, to);
  const range = { memberId, from, to: saved.holds(to) ? addDays(saved.savedFrom ?? to, -1) : to };
  const query = useLiveQuery({
    queryKey: queryKeys.days(range),
    queryFn: () => listDays(range),
    enabled: enabled && !saved.holds(from),
    refetchInterval: MINUTE,
  });
  if (saved.holds(from)) return { data: saved.days.sort(byDate), refetch: saved.refetch };
  return {
    ...query,
    data: query.data && [...query.data.map(saved.shown), ...saved.days].sort(byDate),
  };
}

async function fetchDay(memberId, date) {
  const range = { memberId, from: date, to: date };
  const [days, punches] = await Promise.all([listDays(range), listPunches(range)]);
  return { ...blankDay(date), ...days[0], punches };
}

/** One day with its `punches`, as a query. It `isOnPhone` if it comes from the phone's own log. */
export function useDay(memberId, date) {
  const saved = useSavedPart(memberId, date, date);
  const query = useLiveQuery({
    queryKey: queryKeys.day(memberId, date),
    queryFn: () => fetchDay(memberId, date),
    enabled: !saved.holds(date),
  });
  if (!saved.holds(date)) return { ...query, data: query.data && saved.shown(query.data) };
  const data = { ...blankDay(date), ...saved.days[0], isOnPhone: true };
  return { data, refetch: saved.refetch };
}

/** The changes made to a day, read again as soon as the day shows one. */
export function useDayChanges(memberId, { date, punches, flags, note, photos, workedMin, status }) {
  const signs = [
    newestVersionOf(punches),
    flags,
    note,
    photos.length,
    status === 'done' && workedMin,
  ];
  return useLiveQuery({
    queryKey: queryKeys.dayHistory(memberId, date, signs),
    queryFn: () => listDayChanges(memberId, date),
    placeholderData: (previous) => previous,
    refetchInterval: MINUTE,
    gcTime: MINUTE,
  });
}

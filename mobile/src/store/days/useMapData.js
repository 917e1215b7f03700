import { hasPosition, isAdmin } from '@team-attendance/rules';

import { getSiteFixes } from '../../api/catalogCalls';
import { listPlaces, listTeamPunches } from '../../api/mapCalls';
import { queryKeys } from '../online/queryKeys';
import { useLiveQuery } from '../online/useLiveQuery';
import { useSession } from '../session/SessionContext';
import { useDay } from './useDays';

const withMeasuredSites = (punches) =>
  punches.map((punch) => ({ ...punch, atSiteId: punch.distanceSiteId }));

const segmentAt = ({ id, type, deviceTime }, { segments }) =>
  segments.find(({ shiftId, end }) => (type === 'clock_in' ? shiftId === id : end === deviceTime));

/** A date's punches that have a position, each with its `atSiteId`, as a query: the team's for an admin, else one's own. */
export function useMappedPunches(date) {
  const { member } = useSession();
  const own = useDay(member.id, date);
  const team = useLiveQuery({
    queryKey: queryKeys.punchMap(date),
    queryFn: () => listTeamPunches(date),
    select: withMeasuredSites,
    enabled: isAdmin(member),
  });
  if (isAdmin(member)) return team;
  const isMapped = (punch) => hasPosition(punch) && !punch.rejectReason;
  const withSite = (punch) => ({ ...punch, atSiteId: segmentAt(punch, own.data)?.siteId ?? null });
  return { ...own, data: own.data?.punches.filter(isMapped).map(withSite) };
}

/** For placing the site `siteId` (null for a new one) among the team's `others`. */
export function useSitePlacing(siteId, others) {
  /** Where a dropped pin waits: `{lat, lng, from, name}`, or undefined with nothing to go by. */
  async function findStart(address) {
    const crew = siteId && (await getSiteFixes(siteId)).position;
    if (crew) return { ...crew, from: 'crew' };
    const [town] = address ? await listPlaces(address) : [];
    const near = town ?? others.find(hasPosition);
    return near && { lat: near.lat, lng: near.lng, name: near.name, from: town ? 'town' : 'site' };
  }
  return { findPlaces: listPlaces, findStart };
}

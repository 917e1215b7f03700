import { t } from '@lingui/core/macro';
import { useQuery } from '@tanstack/react-query';
import { hasPosition, isAdmin, refuseInput, VAGUE_FIX_OVER_M } from '@team-attendance/rules';

import { getSiteFixes } from '../../api/catalogCalls';
import { listPlaces, listTeamPunches } from '../../api/mapCalls';
import { locate } from '../../platform/location';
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

// Long enough for a cold start of the satellite receiver.
const FIX_WAIT_MS = 15_000;

/** The best fix that comes in time. A vague one would flag a whole crew as far from the site. */
async function findHere() {
  const search = new AbortController();
  const timer = setTimeout(() => search.abort(), FIX_WAIT_MS);
  const fix = await locate({ signal: search.signal }).catch(() => null);
  clearTimeout(timer);
  if (!fix) refuseInput(t`Your location was not found. Switch it on and allow it, then try again.`);
  if (fix.accuracyM > VAGUE_FIX_OVER_M) {
    refuseInput(t`Your location is too vague here. Go outside, or paste the position.`);
  }
  return fix;
}

/**
 * For placing the site `siteId` (null for a new one) among the team's `others`. `crewPosition` is
 * where its crew mostly clocks in, once known.
 */
export function useSitePlacing(siteId, others) {
  const { org } = useSession();
  const { data } = useQuery({
    queryKey: queryKeys.siteFixes(siteId),
    queryFn: () => getSiteFixes(siteId),
    enabled: Boolean(siteId) && org.locationEnabled,
    meta: { saved: false },
  });
  const crewPosition = data?.position;

  /** Where a dropped pin waits: `{lat, lng, from, name}`, or undefined with nothing to go by. */
  async function findStart(address) {
    if (crewPosition) return { ...crewPosition, from: 'crew' };
    const [town] = address ? await listPlaces(address) : [];
    const near = town ?? others.find(hasPosition);
    return near && { lat: near.lat, lng: near.lng, name: near.name, from: town ? 'town' : 'site' };
  }
  return { crewPosition, findHere, findPlaces: listPlaces, findStart };
}

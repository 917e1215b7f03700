import {
  checkPosition,
  mostCentralOf,
  readersOf,
  Refusal,
  refuseInput,
  SITE_FIELDS,
  VAGUE_FIX_OVER_M,
} from '#rules';

import { readFields } from '../../input/fields.js';
import { notFound } from '../../input/refusals.js';
import { finishRecounts, requestRecount } from '../../punchLog/index.js';
import { createLabels } from '../../queries/catalog.js';
import { lockOrg } from '../../queries/teams.js';
import { raiseCatalogVersion } from '../common/catalogVersion.js';
import { moveItems } from '../schedule/schedule.js';
import { sites } from './catalog.js';

// What an admin does with all the punches of a site. The punch log does it in short steps.

const FIXES_TO_COMPARE = 25;

async function readSite(db, orgId, id) {
  const site = await createLabels(db, orgId).find('site', id);
  if (!site) throw notFound('site');
  return site;
}

const PLACE_READERS = readersOf(SITE_FIELDS);

/** The address and the pin that a survivor lacks, from the merged site with any `typed` changes to it. */
async function placeToCarry(trx, { siteId, intoId, typed }) {
  const into = await sites.read(trx, intoId);
  const { address, lat, lng } = { ...(await sites.read(trx, siteId)), ...typed };
  checkPosition({ lat, lng });
  return { ...(!into.address && { address }), ...(into.lat === null && { lat, lng }) };
}

async function markAsMerged(trx, { orgId, siteId, intoId, typed, version }) {
  const place = await placeToCarry(trx, { siteId, intoId, typed });
  const ofTeam = trx.updateTable('sites').where('orgId', '=', orgId);
  // Sites merged into it earlier follow, so that one step always reaches the surviving site.
  await ofTeam
    .set({ mergedIntoId: intoId, archived: 1, provisional: 0, version })
    .where((eb) => eb('id', '=', siteId).or('mergedIntoId', '=', siteId))
    .execute();
  await ofTeam
    .set({ ...place, version })
    .where('id', '=', intoId)
    .execute();
}

/** Moves a site's time and schedule to another, and resolves with that. A repeat changes nothing. */
export async function mergeSite(context, { id: byMemberId, orgId }, siteId, body) {
  const { db, clock } = context;
  const { intoId: askedId, ...place } = body;
  const typed = readFields(place, PLACE_READERS);
  const intoId = await db.transaction().execute(async (trx) => {
    await lockOrg(trx, orgId);
    const [from, into] = [await readSite(trx, orgId, siteId), await readSite(trx, orgId, askedId)];
    if (from.id !== siteId) {
      if (from.id === into.id) return into.id;
      throw new Refusal('conflict', 'site:already_merged', { siteName: from.name });
    }
    if (from.id === into.id) refuseInput('site:merge_into_itself');

    const version = await raiseCatalogVersion(trx, orgId, clock());
    await markAsMerged(trx, { orgId, siteId, intoId: into.id, typed, version });
    await moveItems(trx, orgId, { fromId: siteId, intoId: into.id });
    const names = { siteName: from.name, intoName: into.name };
    const cause = { op: 'merge', byMemberId, siteId, intoId: into.id, ...names };
    await requestRecount(trx, { orgId }, cause);
    return into.id;
  });
  await finishRecounts(context, { orgId });
  return sites.read(db, intoId);
}

const locatedAt = (db, siteId) => db.selectFrom('punches').where('distanceSiteId', '=', siteId);

/** The latest exact clock-ins. One with travel is left out, since it is made on the way. */
const latestClockIns = (db, siteId) =>
  locatedAt(db, siteId)
    .select(['lat', 'lng'])
    .where('type', '=', 'clock_in')
    .where('rejectReason', 'is', null)
    .where((eb) => eb('accuracyM', 'is', null).or('accuracyM', '<=', VAGUE_FIX_OVER_M))
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('punches as trip')
            .select('trip.id')
            .whereRef('trip.memberId', '=', 'punches.memberId')
            .whereRef('trip.date', '=', 'punches.date')
            .whereRef('trip.deviceTime', '=', 'punches.deviceTime')
            .where('trip.type', '=', 'travel_start'),
        ),
      ),
    )
    .orderBy('date', 'desc')
    .limit(FIXES_TO_COMPARE)
    .execute();

/** How many punches at a site have a location, and the `position` where its crew clocks in, or null. */
export async function readSiteFixes(db, orgId, askedId) {
  const { id } = await readSite(db, orgId, askedId);
  const { count } = await locatedAt(db, id)
    .select((eb) => eb.fn.countAll().as('count'))
    .executeTakeFirst();
  return { count, position: mostCentralOf(await latestClockIns(db, id)) };
}

/** Measures every located punch at a site from its present position. */
export async function measureAgain(context, { id: byMemberId, orgId }, askedId) {
  const siteId = await context.db.transaction().execute(async (trx) => {
    await lockOrg(trx, orgId);
    const { id } = await readSite(trx, orgId, askedId);
    await requestRecount(trx, { orgId }, { op: 'remeasure', byMemberId, siteId: id });
    return id;
  });
  await finishRecounts(context, { orgId });
  return sites.read(context.db, siteId);
}

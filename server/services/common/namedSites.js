import { randomUUID } from 'node:crypto';

import {
  addDays,
  foldForSearch,
  MAX_NAMED_SITES,
  MAX_SITES,
  NAMED_SITES_DAYS,
  Refusal,
  siteForName,
} from '#rules';

import { recordEvent } from '../../punchLog/index.js';
import { nextOrdinal } from '../../queries/catalog.js';
import { lockOrg } from '../../queries/teams.js';
import { raiseCatalogVersion } from './catalogVersion.js';

/** The `{id}` of the site that a name stands for, if any. One that left the pickers unused comes back. */
async function findByName({ trx, org, now }, name) {
  const namesakes = await trx
    .selectFrom('sites')
    .select(['id', 'archived', 'provisional', 'mergedIntoId'])
    .where((eb) => eb.and({ orgId: org.id, nameKey: foldForSearch(name) }))
    .orderBy('ordinal')
    .execute();
  const site = siteForName(namesakes);
  if (site?.archived && site.provisional) {
    const version = await raiseCatalogVersion(trx, org.id, now);
    await trx
      .updateTable('sites')
      .set({ archived: 0, version })
      .where('id', '=', site.id)
      .execute();
  }
  return site && { id: site.mergedIntoId ?? site.id };
}

/** Resolves with its `{id}`, which is `wantedId` unless another team has that. Null past a limit. */
async function addProvisionalSite({ trx, org, calendar, now }, wantedId, name, namedBy) {
  const naming = { namedBy, namedOn: calendar.dateOf(now) };
  const { count } = await trx
    .selectFrom('sites')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('namedBy', '=', namedBy)
    .where('namedOn', '>', addDays(naming.namedOn, -NAMED_SITES_DAYS))
    .executeTakeFirst();
  const ordinal = await nextOrdinal(trx, 'sites', org.id);
  if (count >= MAX_NAMED_SITES || ordinal >= MAX_SITES) return null;

  const version = await raiseCatalogVersion(trx, org.id, now);
  const row = { orgId: org.id, ordinal, version, name, nameKey: foldForSearch(name), ...naming };
  const insertAs = (id) =>
    trx
      .insertInto('sites')
      .values({ ...row, id, archived: 0, provisional: 1 })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
  return (await insertAs(wantedId)) ?? insertAs(randomUUID());
}

/**
 * The id to store for a punch's or a relabelling's `{siteId, siteName}`, or null for no site. An id
 * that the team does not know reaches its site of that name, or else a new provisional one.
 * That locks the team, so where there is a `siteName`, lock it before the writer's member.
 */
export async function siteIdFor(writer, { siteId, siteName }, namedBy = writer.memberId) {
  const { trx, org, labels } = writer;
  if (siteName) await lockOrg(trx, org.id);
  const known = await labels.find('site', siteId);
  if (known || !siteName) return known?.id ?? null;

  const site =
    (await findByName(writer, siteName)) ??
    (await addProvisionalSite(writer, siteId ?? randomUUID(), siteName, namedBy));
  if (site && siteId && site.id !== siteId) {
    await trx
      .insertInto('siteAliases')
      .values({ orgId: org.id, id: siteId, siteId: site.id })
      .execute();
  }
  return site?.id ?? null;
}

/** Puts in their days' history the names of the `sent` punches that a limit has left with no site. */
export async function keepNamesPastLimit(writer, sent, stored) {
  const names = new Map(sent.map(({ id, siteName }) => [id, siteName]));
  for (const { id, date, siteId, deviceTime, byMemberId } of stored) {
    if (siteId || !names.get(id)) continue;
    const cause = { op: 'site_not_added', byMemberId: byMemberId ?? writer.memberId };
    await recordEvent(writer, date, cause, { siteName: names.get(id), deviceTime });
  }
}

/** As `siteIdFor`, for a change to a stored punch, which must not lose its site to a limit. */
export async function namedSiteId(writer, labels, namedBy) {
  const id = await siteIdFor(writer, labels, namedBy);
  if (id) return id;
  throw new Refusal('conflict', 'site:too_many_named');
}

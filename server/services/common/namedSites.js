import { randomUUID } from 'node:crypto';

import { foldForSearch, MAX_NAMED_SITES_PER_DAY, MAX_SITES, Refusal } from '#rules';

import { nextOrdinal } from '../../queries/catalog.js';
import { lockOrg } from '../../queries/teams.js';
import { raiseCatalogVersion } from './catalogVersion.js';

const findByName = (trx, orgId, name) =>
  trx
    .selectFrom('sites')
    .select('id')
    .where((eb) => eb.and({ orgId, nameKey: foldForSearch(name), archived: 0 }))
    .orderBy('provisional')
    .orderBy('ordinal')
    .limit(1)
    .executeTakeFirst();

/** Resolves with its `{id}`, which is `wantedId` unless another team has that. Null past a limit. */
async function addProvisionalSite({ trx, org, memberId, calendar, now }, wantedId, name) {
  const naming = { namedBy: memberId, namedOn: calendar.dateOf(now) };
  const { count } = await trx
    .selectFrom('sites')
    .select((eb) => eb.fn.countAll().as('count'))
    .where((eb) => eb.and(naming))
    .executeTakeFirst();
  const ordinal = await nextOrdinal(trx, 'sites', org.id);
  if (count >= MAX_NAMED_SITES_PER_DAY || ordinal >= MAX_SITES) return null;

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
 * that the team does not know reaches its active site of that name, or else a new provisional one.
 * That locks the team, so where there is a `siteName`, lock it before the writer's member.
 */
export async function siteIdFor(writer, { siteId, siteName }) {
  const { trx, org, labels } = writer;
  if (siteName) await lockOrg(trx, org.id);
  const known = await labels.find('site', siteId);
  if (known || !siteName) return known?.id ?? null;

  const site =
    (await findByName(trx, org.id, siteName)) ??
    (await addProvisionalSite(writer, siteId ?? randomUUID(), siteName));
  if (site && siteId && site.id !== siteId) {
    await trx
      .insertInto('siteAliases')
      .values({ orgId: org.id, id: siteId, siteId: site.id })
      .execute();
  }
  return site?.id ?? null;
}

/** As `siteIdFor`, for a change to a stored punch, which must not lose its site to a limit. */
export async function namedSiteId(writer, labels) {
  const id = await siteIdFor(writer, labels);
  if (id) return id;
  throw new Refusal('conflict', 'No more new sites can be named for now. Ask an admin to add it.');
}

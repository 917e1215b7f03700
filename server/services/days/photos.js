import { randomUUID } from 'node:crypto';

import { addDays, fields, MAX_PHOTOS_PER_DAY, readInstant, Refusal, refuseInput } from '#rules';

import { cleanPhoto, mediaTypeOf } from '../../gateways/images.js';
import { idTaken, notFound } from '../../input/refusals.js';
import { openWriter, raiseMemberVersion, recordEvent } from '../../punchLog/index.js';
import { calendarOf } from '../../queries/calendars.js';
import { readDayExtras, toPhoto } from '../../queries/notesAndPhotos.js';
import { readOrg } from '../../queries/teams.js';
import { refuseIfDiskIsLow } from '../common/diskRoom.js';
import { obstacleAfterRecovery } from '../accounts/recoveryHold.js';
import { photoLimits, spendAttempt } from '../common/rateLimits.js';
import { changeableMembership, visibleMemberId } from '../common/whoseData.js';

const findRow = (db, id) =>
  db
    .selectFrom('photos')
    .innerJoin('members', 'members.id', 'photos.memberId')
    .selectAll('photos')
    .select('userId')
    .where('photos.id', '=', id)
    .executeTakeFirst();

/** Stores `row` unless its id is taken, and gives whichever row has that id. */
async function insertOnce(trx, row) {
  await trx
    .insertInto('photos')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return findRow(trx, row.id);
}

// The member's lock makes the count hold, even with two servers on one database.
const record = ({ db, clock }, photo) =>
  db.transaction().execute(async (trx) => {
    const { memberId, date } = photo;
    await raiseMemberVersion(trx, memberId, clock());
    const stored = await insertOnce(trx, photo);
    const day = (await readDayExtras(trx, memberId, { from: date, to: date })).get(date);
    if (day?.photos.length > MAX_PHOTOS_PER_DAY) {
      throw new Refusal('photo_limit', 'photo:too_many', { max: MAX_PHOTOS_PER_DAY });
    }
    return stored;
  });

async function refuseIfNotDue({ db, clock }, { orgId, date }) {
  const today = calendarOf(await readOrg(db, orgId)).dateOf(clock());
  if (date > addDays(today, 1)) refuseInput('photo:future');
}

async function store(context, userId, details, upload) {
  await refuseIfNotDue(context, details);
  await refuseIfDiskIsLow(context);
  await spendAttempt(context, photoLimits(userId));
  const bytes = await cleanPhoto(upload);
  const contentType = mediaTypeOf(bytes);
  // A name of its own for each attempt, so that a retry can never overwrite or remove the first.
  const storagePath = `${randomUUID()}.${contentType.split('/')[1]}`;
  const { photoStore } = context;
  await photoStore.write(storagePath, bytes);
  const stored = await record(context, { ...details, contentType, storagePath }).catch(
    async (error) => {
      // After any other failure the commit may still have happened.
      if (error instanceof Refusal) await photoStore.remove(storagePath);
      throw error;
    },
  );
  if (stored.storagePath !== storagePath) await photoStore.remove(storagePath);
  return stored;
}

function readTakenAt(typed, now) {
  if (typed === undefined) return now;
  return Date.parse(readInstant(typed) ?? refuseInput('time:bad_field', { field: 'takenAt' }));
}

/** Resolves once the file and its row are on disk. A repeated id changes nothing. */
export async function addPhoto(context, caller, query, upload) {
  const { db, clock } = context;
  const photo = {
    id: query.id,
    date: fields.date(query.date),
    takenAt: readTakenAt(query.takenAt, clock()),
  };
  const { id: memberId, orgId } = await changeableMembership(context, caller, query.memberId);
  const stored =
    (await findRow(db, photo.id)) ??
    (await store(context, caller.userId, { ...photo, memberId, orgId }, upload));
  if (stored.userId !== caller.userId) throw idTaken();
  return toPhoto(stored.date ? stored : photo);
}

async function refuseIfOlderThanRecovery({ db, clock }, { userId, takenAt, removedAt }) {
  const obstacle = removedAt === null && (await obstacleAfterRecovery(db, userId, clock()));
  if (obstacle && takenAt < Date.parse(obstacle.values.usedAt)) throw obstacle;
}

/** An unknown id is remembered as removed, since its upload may still be on the way. */
export async function removePhoto(context, caller, id) {
  const { db, clock, photoStore } = context;
  const known = await findRow(db, id);
  if (known && known.userId !== caller.userId) throw notFound('photo');
  if (known) await refuseIfOlderThanRecovery(context, known);
  const { id: memberId, orgId } = await changeableMembership(context, caller, known?.memberId);
  const { storagePath } = await db.transaction().execute(async (trx) => {
    const removedAt = clock();
    const writer = await openWriter(trx, memberId, removedAt);
    const stored = await insertOnce(trx, { id, memberId, orgId, removedAt });
    if (stored.userId !== caller.userId) throw notFound('photo');
    if (stored.removedAt !== null) return stored;
    await trx.updateTable('photos').set({ removedAt }).where('id', '=', id).execute();
    await recordEvent(writer, stored.date, { op: 'photo_removed', byMemberId: memberId });
    return stored;
  });
  if (storagePath) await photoStore.remove(storagePath);
  return { id };
}

/** `{contentType, bytes}`, for the photo's member and their admins. */
export async function readPhoto({ db, photoStore }, caller, id) {
  const row = await findRow(db, id);
  if (row?.orgId !== caller.membership.orgId || row.removedAt !== null) throw notFound('photo');
  await visibleMemberId(db, caller, row.memberId);
  const bytes = await photoStore.read(row.storagePath);
  if (!bytes) throw notFound('photo');
  return { contentType: row.contentType, bytes };
}

import { randomUUID } from 'node:crypto';

import { addDays } from '#rules';

import { drawPhoto } from '../support/photos.js';
import { ok } from '../support/server.js';
import { DATE, OK, THIS_MEMBER, THIS_MEMBER_AND_ADMINS } from './callers.js';

const upload = async ({ member }) => ({
  query: { id: randomUUID(), date: DATE, memberId: member.memberId },
  body: await drawPhoto(),
});

// On a day of its own each time, since a day holds only five.
let photoDays = 0;
async function membersPhoto(team) {
  const { body, query } = await upload(team);
  const date = addDays(DATE, -photoDays++);
  return { params: await ok(team.member.post('/photos', body, { query: { ...query, date } })) };
}

export default [
  [
    'POST /days/:date/note',
    THIS_MEMBER,
    ({ member }) => ({ params: { date: DATE }, body: { memberId: member.memberId, note: 'Rain' } }),
  ],
  ['POST /photos', THIS_MEMBER, upload],
  ['GET /photos/:id', THIS_MEMBER_AND_ADMINS, membersPhoto],
  ['POST /photos/:id/remove', [401, OK, 404, 404, 404, 404], membersPhoto],
];

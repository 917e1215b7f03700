import { writeNote } from '../services/days/notes.js';
import { nullable, object, text, uuid } from './schemas.js';

const NOTE = object({ note: nullable(text) }, { memberId: uuid, changeId: uuid, writtenAt: text });

export function noteRoutes(app, context) {
  app.post(
    '/days/:date/note',
    { config: { access: 'account' }, schema: { params: object({ date: text }), body: NOTE } },
    ({ caller, params, body }) => writeNote(context, caller, params.date, body),
  );
}

import { MAX_PHOTO_BYTES } from '#rules';

import { addPhoto, readPhoto, removePhoto } from '../services/days/photos.js';
import { idParams, object, text, uuid } from './schemas.js';

// A deactivated member may still empty their outbox.
const config = { access: 'account' };
const UPLOAD = object({ id: uuid, date: text }, { memberId: uuid, takenAt: text });

export function photoRoutes(app, context) {
  app.register(async (uploads) => {
    // The bytes say what a file is, whatever its Content-Type claims.
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, bytes) => bytes);
    uploads.post(
      '/photos',
      { config, bodyLimit: MAX_PHOTO_BYTES, schema: { querystring: UPLOAD } },
      ({ caller, query, body }) => addPhoto(context, caller, query, body ?? Buffer.alloc(0)),
    );
  });

  app.get(
    '/photos/:id',
    { config: { access: 'anyMember' }, schema: { params: idParams } },
    async ({ caller, params }, reply) => {
      const { contentType, bytes } = await readPhoto(context, caller, params.id);
      return reply.type(contentType).send(bytes);
    },
  );

  app.post('/photos/:id/remove', { config, schema: { params: idParams } }, ({ caller, params }) =>
    removePhoto(context, caller, params.id),
  );
}

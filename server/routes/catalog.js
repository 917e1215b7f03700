import { sites, vehicles } from '../services/teams/catalog.js';
import { listMisplacedSites } from '../services/teams/misplacedSites.js';
import { describeNewSites } from '../services/teams/newSites.js';
import { measureAgain, mergeSite, readSiteFixes } from '../services/teams/sitePunches.js';
import { forAdmins, idParams, object, text, typesOf, uuid } from './schemas.js';

export function catalogRoutes(app, context) {
  for (const [plural, service] of Object.entries({ sites, vehicles })) {
    const editable = typesOf(service.fields);

    app.get(`/${plural}`, { schema: {} }, async ({ caller }) => ({
      [plural]: await service.list(context.db, caller.membership.orgId),
    }));

    app.post(
      `/${plural}`,
      {
        config: { access: 'admin' },
        schema: { body: object({ name: text }, { id: uuid, ...editable }) },
      },
      ({ caller, body }) => service.create(context, caller.membership.orgId, body),
    );

    app.post(
      `/${plural}/:id`,
      { config: { access: 'admin' }, schema: { params: idParams, body: object({}, editable) } },
      ({ caller, params, body }) =>
        service.change(context, caller.membership.orgId, params.id, body),
    );
  }

  app.get('/sites/new', forAdmins(), ({ caller }) =>
    describeNewSites(context, caller.membership.orgId),
  );

  app.get('/sites/misplaced', forAdmins(), async ({ caller }) => ({
    sites: await listMisplacedSites(context, caller.membership.orgId),
  }));

  const { address, lat, lng } = typesOf(sites.fields);
  app.post(
    '/sites/:id/merge',
    forAdmins({ params: idParams, body: object({ intoId: uuid }, { address, lat, lng }) }),
    ({ caller, params, body }) => mergeSite(context, caller.membership, params.id, body),
  );

  app.get('/sites/:id/fixes', forAdmins({ params: idParams }), ({ caller, params }) =>
    readSiteFixes(context.db, caller.membership.orgId, params.id),
  );

  app.post('/sites/:id/measure', forAdmins({ params: idParams }), ({ caller, params }) =>
    measureAgain(context, caller.membership, params.id),
  );
}

import { sites, vehicles } from '../services/teams/catalog.js';
import { boolean, idParams, nullable, number, object, text, uuid } from './schemas.js';

const LISTS = [
  {
    plural: 'sites',
    service: sites,
    details: { address: nullable(text), lat: nullable(number), lng: nullable(number) },
  },
  { plural: 'vehicles', service: vehicles, details: { plate: nullable(text) } },
];

export function catalogRoutes(app, context) {
  for (const { plural, service, details } of LISTS) {
    const editable = { name: text, archived: boolean, ...details };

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
}

import { listCrew, pullCrewPunches } from '../services/punches/crew.js';
import { object, text } from './schemas.js';

export function crewRoutes(app, context) {
  app.get('/crew', { schema: {} }, async ({ caller }) => ({
    members: await listCrew(context, caller.membership),
  }));

  app.get(
    '/crew/punches',
    { config: { access: 'anyMember' }, schema: { querystring: object({}, { seen: text }) } },
    ({ caller, query }) => pullCrewPunches(context, caller.membership, query),
  );
}

import { collectAlerts, listAlerts } from '../services/punches/alerts.js';
import { object } from './schemas.js';

const config = { access: 'admin' };
const schema = { body: object({ token: { type: 'string', minLength: 1, maxLength: 500 } }) };

export function alertRoutes(app, context) {
  // Here, because a plugin's hook runs before that of whoever closes the database.
  app.addHook('onClose', () => context.pushLog.flush());

  app.get('/alerts', { config, schema: {} }, async ({ caller }) => ({
    alerts: await listAlerts(context, caller.membership),
  }));

  app.post('/alerts/devices', { config, schema }, async ({ caller, body }, reply) => {
    await context.push.register(body.token, caller.membership.id);
    return reply.code(204).send();
  });

  app.post('/alerts/collect', { config, schema }, ({ caller, body }) =>
    collectAlerts(context, body.token, caller.membership),
  );
}

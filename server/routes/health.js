import { createHealthCheck } from '../services/common/health.js';

export function healthRoutes(app, { db }) {
  const check = createHealthCheck(db);
  app.get(
    '/health',
    { config: { access: 'public' }, schema: {}, exposeHeadRoute: true },
    async () => {
      await check();
      return { status: 'ok' };
    },
  );
}

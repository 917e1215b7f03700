import { checkDatabase } from '../services/common/health.js';

export function healthRoutes(app, { db }) {
  app.get(
    '/health',
    { config: { access: 'public' }, schema: {}, exposeHeadRoute: true },
    async () => {
      await checkDatabase(db);
      return { status: 'ok' };
    },
  );
}

import { accountRoutes } from './accounts.js';
import { alertRoutes } from './alerts.js';
import { catalogRoutes } from './catalog.js';
import { crewRoutes } from './crew.js';
import { dayRoutes } from './days.js';
import { exportRoutes } from './exports.js';
import { healthRoutes } from './health.js';
import { inviteRoutes } from './invites.js';
import { mapRoutes } from './maps.js';
import { memberRoutes } from './members.js';
import { noteRoutes } from './notes.js';
import { orgRoutes } from './orgs.js';
import { payRunRoutes } from './payRuns.js';
import { photoRoutes } from './photos.js';
import { punchRoutes } from './punches.js';
import { requestRoutes } from './requests.js';
import { reviewRoutes } from './review.js';
import { scheduleRoutes } from './schedule.js';
import { syncRoutes } from './sync.js';
import { teamRoutes } from './team.js';

/** Each is called with the Fastify instance and the context. */
export const routeModules = [
  // In alphabetical order.
  accountRoutes,
  alertRoutes,
  catalogRoutes,
  crewRoutes,
  dayRoutes,
  exportRoutes,
  healthRoutes,
  inviteRoutes,
  mapRoutes,
  memberRoutes,
  noteRoutes,
  orgRoutes,
  payRunRoutes,
  photoRoutes,
  punchRoutes,
  requestRoutes,
  reviewRoutes,
  scheduleRoutes,
  syncRoutes,
  teamRoutes,
];

import accounts from './permissions/accounts.js';
import alerts from './permissions/alerts.js';
import crews from './permissions/crews.js';
import notesAndPhotos from './permissions/notesAndPhotos.js';
import payroll from './permissions/payroll.js';
import punches from './permissions/punches.js';
import review from './permissions/review.js';
import settings from './permissions/settings.js';
import sites from './permissions/sites.js';

export { CALLERS, OK } from './permissions/callers.js';

/** A row for every route; permissions/callers.js explains them. */
export const PERMISSIONS = [
  accounts,
  alerts,
  crews,
  notesAndPhotos,
  payroll,
  punches,
  review,
  settings,
  sites,
].flat();

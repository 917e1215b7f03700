import * as accounts from './001-accounts.js';
import * as teams from './002-teams.js';
import * as catalog from './003-catalog.js';
import * as punches from './004-punches.js';
import * as schedule from './005-schedule.js';
import * as alerts from './006-alerts.js';
import * as exports from './007-exports.js';

/** Applied in the order of their names. A released migration is never edited. */
export const migrations = {
  '001-accounts': accounts,
  '002-teams': teams,
  '003-catalog': catalog,
  '004-punches': punches,
  '005-schedule': schedule,
  '006-alerts': alerts,
  '007-exports': exports,
};

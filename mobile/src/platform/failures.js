import { Refusal } from '@team-attendance/rules';

import { wordFault, wordRefusal } from '../words/refusals';
import { reportError } from './crashReports';

// A screen explains its error at each render.
const reported = new WeakSet();

/**
 * The words to show for `error`. A Refusal, as every failed call is, has a sentence for people. Anything
 * else is a fault of the app: its text is kept from the user, and it is reported under `place`.
 */
export function explainFailure(error, place = 'screen') {
  if (error instanceof Refusal) return wordRefusal(error);
  const fault = Object(error);
  if (!reported.has(fault)) reportError(error, place);
  reported.add(fault);
  return wordFault();
}

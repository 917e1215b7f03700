import { t } from '@lingui/core/macro';
import { cleanLine, fields, foldForSearch, refuseInput } from '@team-attendance/rules';

const MAX_NAMES = 100;
const LIST_MARK = /^(?:[-–—•*·]|\d{1,3}[.)])\s*/;

/** The names in a typed or pasted list, one to a line, without its bullets or numbers. */
export function namesIn(typed) {
  const lines = typed.split(/[\r\n\u2028]+/).map((line) => cleanLine(line).replace(LIST_MARK, ''));
  const names = lines.filter(Boolean).map(fields.displayName);
  if (names.length === 0) refuseInput(t`Enter a name.`);
  if (names.length > MAX_NAMES) refuseInput(t`Add up to ${MAX_NAMES} people at a time.`);
  const keys = names.map(foldForSearch);
  const twice = names.find((name, at) => keys.indexOf(keys[at]) < at);
  if (twice) refuseInput(t`${twice} is listed twice. If these are two people, add an initial.`);
  return names;
}

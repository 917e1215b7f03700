import { t } from '@lingui/core/macro';
import { foldForSearch } from '@team-attendance/rules';

import { formatDate } from './format';

// A deleted account has no address.
function markOf({ email, joinedAt }) {
  if (email) return email;
  const date = formatDate(joinedAt.slice(0, 10), 'monthDayAndYear');
  return t`joined ${date}`;
}

/** Each member's name by their id, as "Sam Lee (sam@example.com)" where two are called the same. */
export function distinctNames(members) {
  const keys = members.map(({ displayName }) => foldForSearch(displayName));
  const counts = new Map();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return new Map(
    members.map((member, index) => [
      member.id,
      counts.get(keys[index]) > 1
        ? `${member.displayName} (${markOf(member)})`
        : member.displayName,
    ]),
  );
}

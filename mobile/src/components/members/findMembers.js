import { t } from '@lingui/core/macro';

import { searchItems } from '../../utils/searchItems';

const activeFirst = (a, b) => b.active - a.active || a.displayName.localeCompare(b.displayName);

/** The `members` whose name or e-mail matches `search`, by name, with deactivated ones last. */
export const findMembers = (members, search) =>
  searchItems([...members].sort(activeFirst), search, (one) => [one.displayName, one.email]);

/** EmptyState's props. */
export const nobodyMatches = () => ({
  icon: 'search',
  title: t`Nobody matches`,
  text: t`Try part of a name or e-mail.`,
});

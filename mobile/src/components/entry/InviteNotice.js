import { t } from '@lingui/core/macro';
import { groupCode } from '@team-attendance/rules';

import { Banner, explainFailure } from '../ui/basics';

/** What the server says of the `code` in an invite link. `preview` is the query that asked it. */
export default function InviteNotice({ code, preview: { data, error } }) {
  if (!code) return null;
  if (data) {
    const { teamName, memberName } = data;
    const text = memberName
      ? t`You are invited to join ${teamName} as ${memberName}. This invite is for nobody else.`
      : t`You are invited to join ${teamName}.`;
    return <Banner icon="ticket" text={text} />;
  }
  const shownCode = groupCode(code);
  if (!error) return <Banner icon="ticket" text={t`Checking invite ${shownCode}…`} />;
  const isOver = error.code === 'expired' || error.code === 'not_found';
  return (
    <Banner
      tone="amber"
      title={isOver ? explainFailure(error) : t`Invite ${shownCode} could not be checked`}
      text={isOver ? t`Ask your foreman for a new invite.` : explainFailure(error)}
    />
  );
}

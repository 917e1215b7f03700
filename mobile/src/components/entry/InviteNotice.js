import { groupCode } from '@team-attendance/rules';

import { Banner, explainFailure } from '../ui/basics';

/** What the server says of the `code` in an invite link. `preview` is the query that asked it. */
export default function InviteNotice({ code, preview: { data, error } }) {
  if (!code) return null;
  if (data) {
    const { teamName, memberName } = data;
    const text = memberName
      ? `You are invited to join ${teamName} as ${memberName}. This invite is for nobody else.`
      : `You are invited to join ${teamName}.`;
    return <Banner icon="ticket" text={text} />;
  }
  if (!error) return <Banner icon="ticket" text={`Checking invite ${groupCode(code)}…`} />;
  const isOver = error.code === 'expired' || error.code === 'not_found';
  return (
    <Banner
      tone="amber"
      title={isOver ? explainFailure(error) : `Invite ${groupCode(code)} could not be checked`}
      text={isOver ? 'Ask your foreman for a new invite.' : explainFailure(error)}
    />
  );
}

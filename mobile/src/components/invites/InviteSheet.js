import { groupCode } from '@team-attendance/rules';

import { formatDateTime } from '../../words/format';
import { describeUsage, inviteMessage } from '../../words/invites';
import { Banner, Button, confirm, Heading, ListRow, Sheet, useAction } from '../ui';
import InviteTicket from './InviteTicket';
import ShareButtons from './ShareButtons';

const WHY_OVER = {
  revoked: 'This code was revoked. Create a new one to invite more people.',
  expired: 'This code has expired. Create a new one to invite more people.',
  used: 'This code was for one person, and has been used.',
};

export default function InviteSheet({ invite, link, teamName, calendar, onRevoke, onClose }) {
  const isActive = invite.state === 'active';
  const heading = invite.memberName ? `Invite ${invite.memberName}` : 'Invite your crew';
  const message = inviteMessage({ invite, teamName, link, calendar });

  const revoking = useAction(async () => {
    const agreed = await confirm({
      title: `Revoke ${groupCode(invite.code)}?`,
      text: 'It stops working at once. Everyone who has joined stays in the team.',
      confirmTitle: 'Revoke',
      danger: true,
    });
    if (agreed) await onRevoke();
  });

  return (
    <Sheet
      title={isActive ? heading : groupCode(invite.code)}
      detail={
        isActive &&
        invite.memberName &&
        'Whoever uses it gets their hours, so give it to nobody else.'
      }
      icon="ticket-outline"
      onClose={onClose}
      footer={isActive && <ShareButtons noun="Invite" message={message} />}
    >
      {isActive ? (
        <InviteTicket
          code={invite.code}
          link={link}
          validUntil={formatDateTime(invite.expiresAt, calendar)}
        />
      ) : (
        <Banner tone="grey" text={WHY_OVER[invite.state]} />
      )}
      <Heading title={describeUsage(invite)} />
      {invite.joined.map(({ memberId, displayName, joinedAt }) => (
        <ListRow
          key={memberId}
          flat
          avatar={displayName}
          title={displayName}
          detail={formatDateTime(joinedAt, calendar)}
        />
      ))}
      {isActive && <Button variant="caution" title="Revoke code" {...revoking} />}
    </Sheet>
  );
}

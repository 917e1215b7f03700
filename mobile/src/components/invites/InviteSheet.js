import { t } from '@lingui/core/macro';
import { groupCode } from '@team-attendance/rules';

import { formatDateTime } from '../../words/format';
import { describeUsage, inviteMessage } from '../../words/invites';
import { Banner, Button, confirm, Heading, ListRow, Sheet, useAction } from '../ui';
import InviteTicket from './InviteTicket';
import ShareButtons from './ShareButtons';

const whyOver = () => ({
  revoked: t`This code was revoked. Create a new one to invite more people.`,
  expired: t`This code has expired. Create a new one to invite more people.`,
  used: t`This code was for one person, and has been used.`,
});

export default function InviteSheet({ invite, link, teamName, calendar, onRevoke, onClose }) {
  const isActive = invite.state === 'active';
  const [{ memberName }, code] = [invite, groupCode(invite.code)];
  const heading = memberName ? t`Invite ${memberName}` : t`Invite your crew`;
  const message = inviteMessage({ invite, teamName, link, calendar });

  const revoking = useAction(async () => {
    const agreed = await confirm({
      title: t`Revoke ${code}?`,
      text: t`It stops working at once. Everyone who has joined stays in the team.`,
      confirmTitle: t`Revoke`,
      danger: true,
    });
    if (agreed) await onRevoke();
  });

  return (
    <Sheet
      title={isActive ? heading : code}
      detail={
        isActive &&
        invite.memberName &&
        t`Whoever uses it gets their hours, so give it to nobody else.`
      }
      icon="ticket-outline"
      onClose={onClose}
      footer={
        isActive && (
          <ShareButtons copied={t`Invite copied. Paste it into a message.`} message={message} />
        )
      }
    >
      {isActive ? (
        <InviteTicket
          code={invite.code}
          link={link}
          qrLabel={t`QR code of the invite link`}
          validUntil={formatDateTime(invite.expiresAt, calendar)}
        />
      ) : (
        <Banner tone="grey" text={whyOver()[invite.state]} />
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
      {isActive && <Button variant="caution" title={t`Revoke code`} {...revoking} />}
    </Sheet>
  );
}

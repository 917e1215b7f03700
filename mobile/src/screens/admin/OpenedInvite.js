import { t } from '@lingui/core/macro';

import InviteSheet from '../../components/invites/InviteSheet';
import { toast } from '../../components/ui';
import { useInviteRevoking, useInvites } from '../../store/online/useInvites';
import { useSession } from '../../store/session/SessionContext';
import { webLinkOf } from '../../words/links';

/** An invite's sheet, which follows the invite while it is open. */
export default function OpenedInvite({ id, onClose }) {
  const { server, org, calendar } = useSession();
  const invite = useInvites(true).data?.find((each) => each.id === id);
  const { revoke } = useInviteRevoking();
  if (!invite) return null;

  async function onRevoke() {
    await revoke(id);
    onClose();
    toast(t`Code revoked`);
  }

  return (
    <InviteSheet
      invite={invite}
      link={webLinkOf({ kind: 'join', code: invite.code, address: server.address })}
      teamName={org.name}
      calendar={calendar}
      onRevoke={onRevoke}
      onClose={onClose}
    />
  );
}

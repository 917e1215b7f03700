import { useIsFocused } from '@react-navigation/native';
import { groupCode } from '@team-attendance/rules';
import { useState } from 'react';

import InviteSheet from '../../components/invites/InviteSheet';
import {
  AddButton,
  Banner,
  EmptyState,
  ListRow,
  ListScreen,
  Pill,
  toast,
  useAction,
} from '../../components/ui';
import { useMinute } from '../../store/offline/useMinute';
import { useInviteRevoking, useInvites } from '../../store/online/useInvites';
import { useSession } from '../../store/session/SessionContext';
import { describeInvite, describeUsage } from '../../words/invites';
import { webLinkOf } from '../../words/links';

export default function InvitesScreen() {
  const { server, org, calendar } = useSession();
  const { query, create } = useInvites(useIsFocused());
  const { revoke } = useInviteRevoking();
  const [openId, setOpenId] = useState(null);
  const opened = query.data?.find(({ id }) => id === openId);
  const now = useMinute();
  const creating = useAction(async () => setOpenId((await create()).id));

  async function revokeOpened() {
    await revoke(openId);
    setOpenId(null);
    toast('Code revoked');
  }

  const renderInvite = (invite) => (
    <ListRow
      icon="ticket-outline"
      tone={invite.state === 'active' ? 'navy' : 'grey'}
      title={groupCode(invite.code)}
      detail={describeUsage(invite)}
      trailing={<Pill {...describeInvite(invite, now)} />}
      onPress={() => setOpenId(invite.id)}
    />
  );

  return (
    <ListScreen
      query={query}
      items={query.data}
      header={
        query.data?.length > 0 && (
          <Banner text="Anyone with a live code can join as a member. Open one to share it or see who has." />
        )
      }
      renderItem={renderInvite}
      empty={
        <EmptyState
          icon="person-add-outline"
          title="Bring your crew in"
          text="Create a code, then share it or let people scan it. One code works for everyone, for 7 days."
        />
      }
      floating={<AddButton title="Create code" {...creating} />}
    >
      {opened && (
        <InviteSheet
          invite={opened}
          link={webLinkOf({ kind: 'join', code: opened.code, address: server.address })}
          teamName={org.name}
          calendar={calendar}
          onRevoke={revokeOpened}
          onClose={() => setOpenId(null)}
        />
      )}
    </ListScreen>
  );
}

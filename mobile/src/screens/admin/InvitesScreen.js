import { t } from '@lingui/core/macro';
import { useIsFocused } from '@react-navigation/native';
import { groupCode } from '@team-attendance/rules';
import { useState } from 'react';

import {
  AddButton,
  Banner,
  EmptyState,
  ListRow,
  ListScreen,
  Pill,
  useAction,
} from '../../components/ui';
import { useMinute } from '../../store/offline/useMinute';
import { useInviteCreation, useInvites } from '../../store/online/useInvites';
import { describeInvite, describeListed } from '../../words/invites';
import OpenedInvite from './OpenedInvite';

export default function InvitesScreen() {
  const query = useInvites(useIsFocused());
  const create = useInviteCreation();
  const [openId, setOpenId] = useState(null);
  const now = useMinute();
  const creating = useAction(async () => setOpenId((await create()).id));

  const renderInvite = (invite) => (
    <ListRow
      icon="ticket-outline"
      tone={invite.state === 'active' ? 'navy' : 'grey'}
      title={groupCode(invite.code)}
      detail={describeListed(invite)}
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
          <Banner
            text={t`Anyone with a live code can join as a member. Open one to share it or see who has.`}
          />
        )
      }
      renderItem={renderInvite}
      empty={
        <EmptyState
          icon="person-add-outline"
          title={t`Bring your crew in`}
          text={t`Create a code, then share it or let people scan it. One code works for everyone, for 7 days.`}
        />
      }
      floating={<AddButton title={t`Create code`} {...creating} />}
    >
      {openId && <OpenedInvite id={openId} onClose={() => setOpenId(null)} />}
    </ListScreen>
  );
}

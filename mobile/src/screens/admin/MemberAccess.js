import { t } from '@lingui/core/macro';
import { mayGiveSignInCode } from '@team-attendance/rules';
import { useState } from 'react';

import SignInCodeSheet from '../../components/members/SignInCodeSheet';
import SignInCodeRecord from '../../components/members/SignInCodeRecord';
import { Button, useAction } from '../../components/ui';
import { useInviteCreation } from '../../store/online/useInvites';
import { useSignInCodes } from '../../store/online/useMembers';
import { useSession } from '../../store/session/SessionContext';
import OpenedInvite from './OpenedInvite';

/** A member's way into the app: their own invite if they have no account, or else a sign-in code. */
export default function MemberAccess({ member, name }) {
  const { member: me, calendar } = useSession();
  const [giveSignInCode, createInvite] = [useSignInCodes(), useInviteCreation()];
  const [given, setGiven] = useState(null);
  const [inviteId, setInviteId] = useState(null);
  const givingCode = useAction(async () => setGiven(await giveSignInCode(member.id)));
  const inviting = useAction(async () => setInviteId((await createInvite(member.id)).id));

  return (
    <>
      <SignInCodeRecord codes={member.signInCodes} calendar={calendar} />
      {mayGiveSignInCode(me, member) && (
        <Button
          variant="secondary"
          icon="key-outline"
          title={t`Give a sign-in code`}
          {...givingCode}
        />
      )}
      {member.active && !member.userId && (
        <Button
          variant="secondary"
          icon="ticket-outline"
          title={t`Invite to the app`}
          {...inviting}
        />
      )}
      {given && (
        <SignInCodeSheet
          given={given}
          name={name}
          calendar={calendar}
          onClose={() => setGiven(null)}
        />
      )}
      {inviteId && <OpenedInvite id={inviteId} onClose={() => setInviteId(null)} />}
    </>
  );
}

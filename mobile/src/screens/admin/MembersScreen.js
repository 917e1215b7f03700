import { editableMemberFields, isAdmin, mayGiveSignInCode } from '@team-attendance/rules';
import { useState } from 'react';

import { findMembers, NOBODY_MATCHES } from '../../components/members/findMembers';
import MemberSheet from '../../components/members/MemberSheet';
import SignInCodeSheet from '../../components/members/SignInCodeSheet';
import {
  Button,
  confirm,
  EmptyState,
  Figures,
  Hero,
  ListRow,
  ListScreen,
  Pill,
  SearchField,
  toast,
  useAction,
} from '../../components/ui';
import { useInviteRevoking } from '../../store/online/useInvites';
import {
  useLiveMembers,
  useMemberChange,
  useMemberNames,
  useSignInCodes,
} from '../../store/online/useMembers';
import { useSession } from '../../store/session/SessionContext';
import { addressOf, describeRole } from '../../words/roles';
import OwnHoursField from './OwnHoursField';

export default function MembersScreen() {
  const { member: me, calendar } = useSession();
  const query = useLiveMembers();
  const nameOf = useMemberNames();
  const giveSignInCode = useSignInCodes();
  const [givenCode, setGivenCode] = useState(null);
  const change = useMemberChange();
  const { listLive, revoke } = useInviteRevoking();
  const [search, setSearch] = useState('');
  const [openId, setOpenId] = useState(null);
  const members = query.data ?? [];
  const active = members.filter((member) => member.active);
  const opened = members.find(({ id }) => id === openId);
  const editable = opened ? editableMemberFields(me, opened) : [];

  const givingCode = useAction(async () => setGivenCode(await giveSignInCode(openId)));

  /** Resolves with false if the owner thinks better of it. */
  async function save(changes) {
    const question = {
      title: `Make ${nameOf(openId)} an owner?`,
      text: 'An owner can change every setting and role, and can demote or deactivate you.',
      confirmTitle: 'Make owner',
      danger: true,
    };
    if (changes.role === 'owner' && !(await confirm(question))) return false;
    return change(openId, changes);
  }

  async function offerToRevokeCodes() {
    const live = await listLive();
    if (live.length === 0) return;
    const codes = live.length === 1 ? 'the live invite code' : `${live.length} live invite codes`;
    const agreed = await confirm({
      title: `Revoke ${codes}?`,
      text: `${opened.displayName} could still use a live code to join with a new account.`,
      confirmTitle: 'Revoke',
      cancelTitle: 'Keep',
      danger: true,
    });
    if (agreed) await Promise.all(live.map(({ id }) => revoke(id)));
  }

  async function setActive(isActive, otherChanges) {
    const question = {
      title: `Deactivate ${nameOf(openId)}?`,
      text: 'Their hours are kept. They can finish an open shift, but not start another.',
      confirmTitle: 'Deactivate',
      danger: true,
    };
    if (!isActive && !(await confirm(question))) return;
    if (!(await save({ ...otherChanges, active: isActive }))) return;
    setOpenId(null);
    toast(`${opened.displayName} is ${isActive ? 'active again' : 'deactivated'}`);
    if (!isActive && openId !== me.id) await offerToRevokeCodes();
  }

  const renderMember = (member) => (
    <ListRow
      avatar={member.displayName}
      title={member.id === me.id ? `${member.displayName} (you)` : member.displayName}
      detail={addressOf(member)}
      trailing={<Pill {...describeRole(member)} />}
      onPress={editableMemberFields(me, member).length > 0 ? () => setOpenId(member.id) : undefined}
    />
  );

  const header = query.data && (
    <>
      <Hero>
        <Figures
          onDark
          figures={{
            Active: active.length,
            Admins: active.filter(isAdmin).length,
            Deactivated: members.length - active.length,
          }}
        />
      </Hero>
      <SearchField label="Search members" value={search} onChange={setSearch} />
    </>
  );

  return (
    <ListScreen
      query={query}
      header={header}
      items={findMembers(members, search)}
      renderItem={renderMember}
      empty={<EmptyState {...NOBODY_MATCHES} />}
    >
      {opened && (
        <MemberSheet
          member={opened}
          editable={editable}
          onSave={save}
          onSetActive={setActive}
          onClose={() => setOpenId(null)}
        >
          {editable.includes('hours') && <OwnHoursField member={opened} name={nameOf(openId)} />}
          {mayGiveSignInCode(me, opened) && (
            <Button
              variant="secondary"
              icon="key-outline"
              title="Give a sign-in code"
              {...givingCode}
            />
          )}
          {givenCode && (
            <SignInCodeSheet
              given={givenCode}
              name={nameOf(openId)}
              calendar={calendar}
              onClose={() => setGivenCode(null)}
            />
          )}
        </MemberSheet>
      )}
    </ListScreen>
  );
}

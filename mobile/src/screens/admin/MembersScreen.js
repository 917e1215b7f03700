import { plural, t } from '@lingui/core/macro';
import { editableMemberFields, isAdmin, isOwner } from '@team-attendance/rules';
import { useState } from 'react';

import AddPeopleSheet from '../../components/members/AddPeopleSheet';
import { findMembers, nobodyMatches } from '../../components/members/findMembers';
import MemberRow from '../../components/members/MemberRow';
import MemberSheet from '../../components/members/MemberSheet';
import {
  AddButton,
  confirm,
  EmptyState,
  Figures,
  Hero,
  ListScreen,
  SearchField,
  toast,
} from '../../components/ui';
import { useInviteRevoking } from '../../store/online/useInvites';
import {
  useLiveMembers,
  useMemberChange,
  useMemberNames,
  usePeopleAdding,
} from '../../store/online/useMembers';
import { useSession } from '../../store/session/SessionContext';
import { promotionQuestion } from '../../words/promotion';
import MemberAccess from './MemberAccess';
import OwnHoursField from './OwnHoursField';

const markAsOwn = ({ displayName }) => t`${displayName} (you)`;

export default function MembersScreen() {
  const { member: me, calendar } = useSession();
  const query = useLiveMembers();
  const nameOf = useMemberNames();
  const addPeople = usePeopleAdding();
  const [isAdding, setAdding] = useState(false);
  const change = useMemberChange();
  const { listTeamCodes, revoke } = useInviteRevoking();
  const [search, setSearch] = useState('');
  const [openId, setOpenId] = useState(null);
  const members = query.data ?? [];
  const active = members.filter((member) => member.active);
  const opened = members.find(({ id }) => id === openId);
  const name = nameOf(openId);
  const editable = opened ? editableMemberFields(me, opened) : [];

  /** Resolves with false if the owner thinks better of it. */
  async function save(changes) {
    if (changes.role) {
      // Read afresh, since a sign-in code may have been used a moment ago.
      const { data } = await query.refetch({ throwOnError: true });
      const member = data.find(({ id }) => id === openId);
      const question = promotionQuestion({
        name,
        member,
        role: changes.role,
        calendar,
      });
      if (question && !(await confirm(question))) return false;
    }
    return change(openId, changes);
  }

  async function offerToRevokeCodes() {
    const live = await listTeamCodes();
    if (live.length === 0) return;
    const count = live.length;
    const agreed = await confirm({
      title: plural(count, {
        one: 'Revoke the live invite code?',
        other: 'Revoke # live invite codes?',
      }),
      text: t`${name} could still use a live code to join with a new account.`,
      confirmTitle: t`Revoke`,
      cancelTitle: t`Keep`,
      danger: true,
    });
    if (agreed) await Promise.all(live.map(({ id }) => revoke(id)));
  }

  async function setActive(isActive, otherChanges) {
    const question = {
      title: t`Deactivate ${name}?`,
      text: t`Their hours are kept. They can finish an open shift, but not start another.`,
      confirmTitle: t`Deactivate`,
      danger: true,
    };
    // The last owner is refused by the server, and is spared the question.
    const isLastOwner = isOwner(opened) && active.filter(isOwner).length === 1;
    if (!isActive && !isLastOwner && !(await confirm(question))) return;
    if (!(await save({ ...otherChanges, active: isActive }))) return;
    setOpenId(null);
    toast(isActive ? t`${name} is active again` : t`${name} is deactivated`);
    if (!isActive && openId !== me.id && opened.userId) await offerToRevokeCodes();
  }

  const renderMember = (member) => (
    <MemberRow
      member={member}
      title={member.id === me.id ? markAsOwn(member) : member.displayName}
      onPress={editableMemberFields(me, member).length > 0 ? () => setOpenId(member.id) : undefined}
    />
  );

  const header = query.data && (
    <>
      <Hero>
        <Figures
          onDark
          figures={{
            [t`Active`]: active.length,
            [t`Admins`]: active.filter(isAdmin).length,
            [t({ message: 'Not active', context: 'a count of members' })]:
              members.length - active.length,
          }}
        />
      </Hero>
      <SearchField label={t`Search members`} value={search} onChange={setSearch} />
    </>
  );

  return (
    <ListScreen
      query={query}
      header={header}
      items={findMembers(members, search)}
      renderItem={renderMember}
      empty={<EmptyState {...nobodyMatches()} />}
      floating={<AddButton title={t`Add a person`} onPress={() => setAdding(true)} />}
    >
      {isAdding && <AddPeopleSheet onAdd={addPeople} onClose={() => setAdding(false)} />}
      {opened && (
        <MemberSheet
          member={opened}
          editable={editable}
          onSave={save}
          onSetActive={setActive}
          onClose={() => setOpenId(null)}
        >
          {editable.includes('hours') && <OwnHoursField member={opened} name={name} />}
          <MemberAccess member={opened} name={name} />
        </MemberSheet>
      )}
    </ListScreen>
  );
}

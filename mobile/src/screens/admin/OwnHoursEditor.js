import OwnHoursSheet from '../../components/settings/OwnHoursSheet';
import { useTimeRefresh } from '../../store/days/useTimeRefresh';
import { useOwnStatus } from '../../store/offline/useOwnTime';
import { useMemberChange } from '../../store/online/useMembers';
import { useSession } from '../../store/session/SessionContext';

/** Changes a member's hours, by default `from` today. */
export default function OwnHoursEditor({ member, name, from, onClose }) {
  const { org } = useSession();
  const { today } = useOwnStatus();
  const change = useMemberChange();
  const refreshTime = useTimeRefresh();

  async function save(changes) {
    await change(member.id, changes);
    await refreshTime(member.id);
  }

  return <OwnHoursSheet {...{ member, name, org, today, from, onClose }} onSave={save} />;
}

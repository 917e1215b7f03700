import { t } from '@lingui/core/macro';

import { SwitchRow, useAction } from '../../components/ui';
import { useMemberChange } from '../../store/online/useMembers';
import { useSession } from '../../store/session/SessionContext';

/** An admin's switch for the crew's row on their own Home, for a card of Account. */
export default function LeadingRow() {
  const { member } = useSession();
  const change = useMemberChange();
  const { onPress, busy } = useAction(() => change(member.id, { leadsCrew: !member.leadsCrew }));
  return (
    <SwitchRow
      title={t`Punch for a crew`}
      detail={t`Home asks who is with you, and its buttons go for them too.`}
      value={member.leadsCrew}
      disabled={busy}
      onChange={onPress}
    />
  );
}

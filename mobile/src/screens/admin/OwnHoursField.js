import { useState } from 'react';

import OwnHoursSheet from '../../components/settings/OwnHoursSheet';
import { formatHours } from '../../components/settings/standardHours';
import { SelectField } from '../../components/ui';
import { useTimeRefresh } from '../../store/days/useTimeRefresh';
import { useOwnStatus } from '../../store/offline/useOwnTime';
import { useMemberChange } from '../../store/online/useMembers';
import { useSession } from '../../store/session/SessionContext';

function describe(hours, org) {
  if (hours) return formatHours(hours);
  return org.stdStart ? `Team's, ${formatHours(org)}` : "Team's, no standard hours";
}

/** A member's hours, on their sheet in Members. */
export default function OwnHoursField({ member, name }) {
  const { org } = useSession();
  const { today } = useOwnStatus();
  const change = useMemberChange();
  const refreshTime = useTimeRefresh();
  const [isOpen, setIsOpen] = useState(false);

  async function save(changes) {
    await change(member.id, changes);
    await refreshTime(member.id);
  }

  return (
    <>
      <SelectField
        label="Hours"
        icon="time-outline"
        text={describe(member.hours, org)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OwnHoursSheet
          {...{ member, name, org, today }}
          onSave={save}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

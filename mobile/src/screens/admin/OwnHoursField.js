import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { formatHours } from '../../components/settings/standardHours';
import { SelectField } from '../../components/ui';
import { useSession } from '../../store/session/SessionContext';
import OwnHoursEditor from './OwnHoursEditor';

function describe(hours, org) {
  if (hours) return formatHours(hours);
  const times = formatHours(org);
  return org.stdStart ? t`Team's, ${times}` : t`Team's, no standard hours`;
}

/** A member's hours, on their sheet in Members. */
export default function OwnHoursField({ member, name }) {
  const { org } = useSession();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        label={t`Hours`}
        icon="time-outline"
        text={describe(member.hours, org)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OwnHoursEditor member={member} name={name} onClose={() => setIsOpen(false)} />}
    </>
  );
}

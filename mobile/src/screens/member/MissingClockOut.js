import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Button } from '../../components/ui';
import { useUnclosedShifts } from '../../store/offline/useUnclosedShifts';
import ClockOutSheet from './ClockOutSheet';

/** On the member's own day: the way to close a shift of that `date` which has no clock-out. */
export default function MissingClockOut({ date }) {
  const [closing, setClosing] = useState(null);
  const end = useUnclosedShifts().find((each) => each.date === date);
  return (
    <>
      {end && (
        <Button
          icon="time-outline"
          title={t`Enter the clock-out`}
          onPress={() => setClosing(end)}
        />
      )}
      {closing && <ClockOutSheet end={closing} onClose={() => setClosing(null)} />}
    </>
  );
}

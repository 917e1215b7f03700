import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { clockOutOption } from '../../store/offline/earlierOptions';
import { useSession } from '../../store/session/SessionContext';
import { formatDateTime } from '../../words/format';
import EarlierSheet from './EarlierSheet';

/** Takes the clock-out that one of the member's shifts lacks. `end` is from `openEndOf`. */
export default function ClockOutSheet({ end, onClose }) {
  const { calendar } = useSession();
  const [option] = useState(() => clockOutOption(end, Date.now()));
  const when = formatDateTime(end.start, calendar);
  const detail = t`The shift began ${when}.`;
  return <EarlierSheet first={option} detail={detail} onClose={onClose} />;
}

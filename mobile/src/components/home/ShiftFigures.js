import { t } from '@lingui/core/macro';
import { memo } from 'react';

import { formatDuration } from '../../words/format';
import { Figures } from '../ui';

/** The running minutes of the day, and as `stayMin` those of the present trip or stay if there is one. */
export default memo(function ShiftFigures({ dayName, workedMin, breakMin, stayMin, isTravel }) {
  const figures = {
    [dayName]: formatDuration(workedMin),
    [isTravel
      ? t`This trip`
      : t({ message: 'Here', comment: 'Heading over the minutes at this site' })]:
      stayMin === undefined ? '–' : formatDuration(stayMin),
    [t({ message: 'Break', comment: 'Heading over the minutes of breaks' })]:
      formatDuration(breakMin),
  };
  return <Figures onDark figures={figures} />;
});

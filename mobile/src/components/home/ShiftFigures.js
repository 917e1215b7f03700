import { memo } from 'react';

import { formatDuration } from '../../words/format';
import { Figures } from '../ui';

/** The running minutes of the day, and as `stayMin` those of the present trip or stay if there is one. */
export default memo(function ShiftFigures({ dayName, workedMin, breakMin, stayMin, isTravel }) {
  const figures = {
    [dayName]: formatDuration(workedMin),
    [isTravel ? 'This trip' : 'Here']: stayMin === undefined ? '–' : formatDuration(stayMin),
    Break: formatDuration(breakMin),
  };
  return <Figures onDark figures={figures} />;
});

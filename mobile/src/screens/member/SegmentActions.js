import { useState } from 'react';

import SegmentSheet from '../../components/days/SegmentSheet';
import WorkTypeSheet from '../../components/home/WorkTypeSheet';
import SitePicker from '../../components/sites/SitePicker';
import VehiclePicker from '../../components/sites/VehiclePicker';
import { toast } from '../../components/ui';
import { useNames } from '../../store/offline/useNames';
import { useSitePicker } from '../../store/offline/useSitePicker';
import { useSession } from '../../store/session/SessionContext';
import { describeSpan } from '../../words/days';

function correctionRows(segment, clock, onCorrect) {
  const split = {
    type: 'site_switch',
    vehicleId: segment.vehicleId,
    date: clock.calendar.dateOf(Date.parse(segment.start)),
    detail: `Splits ${describeSpan(segment, clock)}. The later part goes to the site you choose.`,
  };
  return [
    {
      icon: 'location-outline',
      title: segment.siteId ? 'Change the site' : 'Assign to a site',
      onPress: () => onCorrect({ punchId: segment.sitePunchId }),
    },
    {
      icon: 'time-outline',
      title: 'Move its start',
      onPress: () => onCorrect({ punchId: segment.punchId }),
    },
    segment.kind === 'work' && {
      icon: 'cut-outline',
      title: 'Split between two sites',
      onPress: () => onCorrect(split),
    },
  ].filter(Boolean);
}

/** The sheet of a segment: its member relabels it with no signal, and an admin starts a correction. */
export default function SegmentActions({
  segment,
  sitePunch,
  clock,
  canRelabel,
  onCorrect,
  onClose,
}) {
  const { engine, vehicles, workTypes } = useSession();
  const { siteOf, vehicleName } = useNames();
  const sites = useSitePicker();
  const [picking, setPicking] = useState(null);
  const site = siteOf(segment.siteId);
  const closePicker = () => setPicking(null);

  async function relabel(punchId, details) {
    closePicker();
    await engine.relabel(punchId, details).catch((error) => toast(error.message, 'red'));
  }

  const labelRows = [
    { icon: 'location-outline', title: 'Site', detail: site.name },
    { icon: 'car-outline', title: 'Vehicle', detail: vehicleName(segment.vehicleId) ?? 'None' },
    { icon: 'hammer-outline', title: 'Work type', detail: segment.workType ?? 'None' },
  ].map((row) => ({ ...row, onPress: () => setPicking(row.title) }));

  const groups = [
    canRelabel && { label: 'Relabel, keeping the times', rows: labelRows },
    onCorrect && {
      label: 'Correct, with a reason',
      rows: correctionRows(segment, clock, onCorrect),
    },
  ].filter(Boolean);

  return (
    <SegmentSheet {...{ segment, site, clock, groups, onClose }}>
      {picking === 'Site' && (
        <SitePicker
          allowNone={sitePunch?.type !== 'arrive'}
          sites={sites}
          currentId={segment.siteId}
          onPick={(siteId) => relabel(segment.sitePunchId, { siteId })}
          onClose={closePicker}
        />
      )}
      {picking === 'Vehicle' && (
        <VehiclePicker
          vehicles={vehicles}
          currentId={segment.vehicleId}
          onPick={(vehicleId) => relabel(segment.punchId, { vehicleId })}
          onClose={closePicker}
        />
      )}
      {picking === 'Work type' && (
        <WorkTypeSheet
          offered={workTypes[segment.siteId] ?? []}
          current={segment.workType}
          onPick={(workType) => relabel(segment.punchId, { workType })}
          onSave={(workType) => engine.relabel(segment.punchId, { workType })}
          onClose={closePicker}
        />
      )}
    </SegmentSheet>
  );
}

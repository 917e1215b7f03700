import { t } from '@lingui/core/macro';
import { mayRelabel } from '@team-attendance/rules';
import { useState } from 'react';

import SegmentSheet from '../../components/days/SegmentSheet';
import WorkTypeSheet from '../../components/home/WorkTypeSheet';
import SitePicker from '../../components/sites/SitePicker';
import VehiclePicker from '../../components/sites/VehiclePicker';
import { explainFailure, toast } from '../../components/ui';
import { useNames } from '../../store/offline/useNames';
import { useSitePicker } from '../../store/offline/useSitePicker';
import { useSession } from '../../store/session/SessionContext';
import { describeSpan } from '../../words/days';
import { formatDuration } from '../../words/format';

/** A trip and the stay that it leads to have one site. Gives the other half of such a pair, if any. */
function partnerOf(segment, { segments }, punchOf) {
  const place = segments.indexOf(segment);
  const isTrip = segment.kind === 'travel';
  const [trip, stay] = isTrip ? [segment, segments[place + 1]] : [segments[place - 1], segment];
  const isPair = trip?.kind === 'travel' && stay && punchOf(stay.punchId).type === 'arrive';
  if (!isPair) return null;
  return isTrip ? stay : trip;
}

function describeMove(partner) {
  if (!partner) return undefined;
  const duration = formatDuration(partner.workedMin);
  return partner.kind === 'travel'
    ? t`This also moves the ${duration} trip before it.`
    : t`This also moves the ${duration} stay after it.`;
}

function correctionRows(segment, partner, clock, onCorrect) {
  const { siteId, vehicleId, workType, start, end } = segment;
  const span = describeSpan(segment, clock);
  const split = () => ({
    ...{ type: 'site_switch', siteId, vehicleId, workType },
    date: clock.calendar.dateOf(Date.parse(start)),
    within: { from: Date.parse(start), to: end ? Date.parse(end) : Date.now() },
    detail: t`Splits ${span}. The later part goes to the site you choose.`,
  });
  return [
    {
      icon: 'location-outline',
      title: siteId ? t`Change the site` : t`Assign to a site`,
      detail: describeMove(partner),
      onPress: () => onCorrect({ punchId: segment.sitePunchId }),
    },
    {
      icon: 'time-outline',
      title: t`Move its start`,
      onPress: () => onCorrect({ punchId: segment.punchId }),
    },
    segment.kind === 'work' && {
      icon: 'cut-outline',
      title: t`Split between two sites`,
      onPress: () => onCorrect(split()),
    },
  ].filter(Boolean);
}

/**
 * The sheet of one of a `day`'s segments. Its member relabels it with no signal: any label while the
 * day `isPresent`, and afterwards only time with no site. `onCorrect` starts a correction or a request.
 */
export default function SegmentActions({
  segment,
  day,
  clock,
  canRelabel,
  isPresent,
  isRequest,
  onCorrect,
  onClose,
}) {
  const { engine, vehicles, workTypes } = useSession();
  const { siteOf, vehicleName } = useNames();
  const sites = useSitePicker();
  const [picking, setPicking] = useState(null);
  const closePicker = () => setPicking(null);
  const punchOf = (punchId) => day.punches.find(({ id }) => id === punchId);
  const site = siteOf(segment.siteId);
  const partner = partnerOf(segment, day, punchOf);

  const punchIdsFor = (label) =>
    label === 'siteId' && partner ? [segment.punchId, partner.punchId] : [segment.punchId];

  async function relabel(label, details) {
    closePicker();
    try {
      if (label === 'siteId') await engine.relabelVisit(punchIdsFor(label), details);
      else await engine.relabel(segment.punchId, details);
    } catch (error) {
      toast(explainFailure(error), 'red');
    }
  }

  const vehicle = vehicleName(segment.vehicleId) ?? t`None`;
  const labelRows = [
    { label: 'siteId', icon: 'location-outline', title: t`Site`, detail: site.name },
    { label: 'vehicleId', icon: 'car-outline', title: t`Vehicle`, detail: vehicle },
    {
      label: 'workType',
      icon: 'hammer-outline',
      title: t`Work type`,
      detail: segment.workType ?? t`None`,
    },
  ]
    .filter(({ label }) => isPresent || (label === 'siteId' && !segment.siteId))
    .map(({ label, ...row }) =>
      punchIdsFor(label).every((punchId) => mayRelabel(punchOf(punchId), label))
        ? { ...row, onPress: () => setPicking(label) }
        : { ...row, detail: [row.detail, t`Set by an admin`].join(' · ') },
    );

  const groups = [
    canRelabel && labelRows.length > 0 && { label: t`Relabel, keeping the times`, rows: labelRows },
    onCorrect && {
      label: isRequest ? t`Ask for a fix` : t`Correct, with a reason`,
      rows: correctionRows(segment, partner, clock, onCorrect),
    },
  ].filter(Boolean);

  return (
    <SegmentSheet {...{ segment, site, clock, groups, onClose }}>
      {picking === 'siteId' && (
        <SitePicker
          allowNew
          allowNone
          detail={describeMove(partner)}
          sites={sites}
          currentId={site.id}
          onChoose={(choice) => relabel('siteId', choice)}
          onClose={closePicker}
        />
      )}
      {picking === 'vehicleId' && (
        <VehiclePicker
          vehicles={vehicles}
          currentId={segment.vehicleId}
          onPick={(vehicleId) => relabel('vehicleId', { vehicleId })}
          onClose={closePicker}
        />
      )}
      {picking === 'workType' && (
        <WorkTypeSheet
          offered={workTypes[site.id] ?? []}
          current={segment.workType}
          onPick={(workType) => relabel('workType', { workType })}
          onSave={(workType) => engine.relabel(segment.punchId, { workType })}
          onClose={closePicker}
        />
      )}
    </SegmentSheet>
  );
}

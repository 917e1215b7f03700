import { hasPosition } from '@team-attendance/rules';

import PlaceMap from './PlaceMap';

/** Punches framed with their sites (`atSiteId`); with none, the active sites. Nothing if there is neither. */
export default function PunchPins({ label, pins, sites, onOpen }) {
  const placed = sites.filter(hasPosition);
  const active = placed.filter(({ archived }) => !archived);
  const theirIds = new Set(pins.map(({ atSiteId }) => atSiteId));
  const theirs = placed.filter(({ id }) => theirIds.has(id));
  const focus = pins.length > 0 ? [...pins, ...theirs] : active;
  if (focus.length === 0) return null;
  return (
    <PlaceMap
      label={label}
      pins={pins}
      sites={[...new Set([...theirs, ...active])]}
      focus={focus}
      onOpen={onOpen}
    />
  );
}

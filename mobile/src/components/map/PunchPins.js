import { distanceBetween, hasPosition } from '@team-attendance/rules';

import PlaceMap from './PlaceMap';

/** The site that a punch was measured to, or else the nearest. */
const siteFor = (pin, sites) =>
  sites.find(({ id }) => id === pin.distanceSiteId) ??
  [...sites].sort((a, b) => distanceBetween(pin, a) - distanceBetween(pin, b))[0];

/** Punches framed with their sites; with none, the active sites. Nothing if there is neither. */
export default function PunchPins({ label, pins, sites }) {
  const placed = sites.filter(hasPosition);
  const active = placed.filter(({ archived }) => !archived);
  const theirs = pins.map((pin) => siteFor(pin, placed)).filter(Boolean);
  const focus = pins.length > 0 ? [...pins, ...theirs] : active;
  if (focus.length === 0) return null;
  return (
    <PlaceMap
      label={label}
      pins={pins}
      sites={[...new Set([...active, ...theirs])]}
      focus={focus}
    />
  );
}

import { Refusal } from './refusal.js';
import { ADMIN_ROLES } from './roles.js';

/** How many people, besides the lead, one tap can go for. */
export const MAX_CREW = 50;

export const crewIsFull = () =>
  new Refusal('crew_too_large', 'tap:crew_too_large', { max: MAX_CREW });

/** How many days back a lead sees the punches that they made. */
export const CREW_DAYS = 14;

const isGivenCrews = ({ leadsCrew, role }) => Boolean(leadsCrew) || ADMIN_ROLES.includes(role);

/** Whether a member may punch for others. */
export const mayLeadCrew = (member) => Boolean(member?.active) && isGivenCrews(member);

/**
 * When a member's right to punch for others ended: Infinity while it stands, and null if they never
 * had it. Each change to a member keeps in `ledCrewUntil` how long they had it until then.
 */
export const endOfCrewRight = (row) =>
  isGivenCrews(row) ? (row.deactivatedAt ?? Infinity) : row.ledCrewUntil;

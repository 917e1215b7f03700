// The core records, described once. This file holds no code.
// An instant is an ISO string in UTC, a date is `YYYY-MM-DD` in the team's zone, and a plain
// `number` that names a moment is epoch milliseconds. A missing value is null.

/**
 * @typedef {object} Org A team.
 * @property {string} id
 * @property {string} name
 * @property {string} payPeriod With `closingDay`, `periodAnchor`, `earlierClosings` and `earlierWeeks`; see periods.js.
 * @property {{at: number, from: number}[]} upgrades See upgrades.js.
 * @property {object[]} hoursHistory Its zone too; see terms.js. Its last entry is repeated here, as
 *   `timeZone`, `stdStart` and the rest of `termsOf`; never count a day from those.
 * @property {boolean} travelEnabled Likewise `locationEnabled` and `scheduleEnabled`.
 * @property {number} catalogVersion Rises when a site, vehicle or work type changes.
 */

/**
 * @typedef {object} Member One account's place in one team, as the API gives it.
 * @property {string} id What punches are credited to. Joining another team makes a new one.
 * @property {string} orgId
 * @property {string} userId The account.
 * @property {string} displayName
 * @property {?string} email Null once the account is deleted.
 * @property {'owner'|'admin'|'member'} role
 * @property {boolean} active
 * @property {boolean} leadsCrew May punch for others, as admins always may.
 * @property {?{stdStart: ?string, stdEnd: ?string, longestShiftHours?: number}} hours Null for the team's.
 * @property {{from: string, hours: ?object}[]} hoursHistory Oldest first.
 * @property {string} joinedAt
 * @property {?string} deactivatedAt
 */

/**
 * @typedef {object} Caller Who made a request. On the server only.
 * @property {string} userId
 * @property {?{id: string, orgId: string, role: string, active: boolean}} membership Their present
 *   or last one: as much of a Member as a guard needs.
 */

/**
 * @typedef {object} Punch One entry in a member's log. It is never deleted, only voided.
 * @property {string} id Made on the phone, so that sending it twice stores it once.
 * @property {string} type One of `PUNCH_TYPES`.
 * @property {string} deviceTime The instant that counts.
 * @property {?string} tappedAt The phone's clock at the tap, where that differs.
 * @property {?string} undoneAt When its maker took it back. It is then voided.
 * @property {?string} byMemberId The crew lead who tapped it, with `byName`. Null for the member's own.
 * @property {?string} siteId With `vehicleId` and `workType`, its labels; see relabelling.js.
 * @property {?number} lat With `lng` and `accuracyM`, its fix. Only a clock-in or clock-out has one.
 * @property {string} date The date of its shift. Set by the replay.
 * @property {?string} rejectReason Null if it counts. The replay sets those of makers.js.
 * @property {string} serverTime When it arrived. This and the rest are absent while it is pending.
 * @property {string[]} receiptFlags Raised once, on arrival or by a correction.
 * @property {string[]} acceptedFlags
 * @property {string[]} heldLabels Those that an admin changed, and the member no longer may.
 * @property {?string} originalDeviceTime Set once an admin has changed its time.
 * @property {number} version The member's version when it last changed.
 */

/**
 * @typedef {object} Shift A run of counted punches, from `replayLog`.
 * @property {string} date
 * @property {number} start
 * @property {number} longAt When it passes the member's longest normal shift.
 * @property {number} overdueAt When it stops counting on, if it is still open.
 * @property {number} paidBreakMinutes A break no longer than this is worked time.
 * @property {?number} weekLeftMin What it can last before it is overtime, if that goes by the week.
 * @property {'working'|'on_break'|'traveling'|'done'} state
 * @property {{punch: Punch, time: number}[]} steps
 * @property {{punch: Punch, time: number}[]} echoes Uncounted, since another maker's punch came first.
 */

/**
 * @typedef {object} Standing The end of a member's log: enough to tell their status at any time.
 *   It has the last Shift's `state`, `date`, `start`, `longAt`, `overdueAt` and `paidBreakMinutes`.
 * @property {number} lastPunchAt
 * @property {string} lastPunchDate
 * @property {number} workedMin On the shift's date, up to the last punch.
 * @property {?string} siteId
 * @property {string} [byName] The crew lead who made the last punch.
 * @property {boolean} excused An admin has accepted that its clock-out is missing.
 */

/**
 * @typedef {object} Segment A stay at one site, or a trip to it.
 * @property {string} punchId The punch that begins it, and holds its vehicle and work type.
 * @property {string} sitePunchId The punch that names its site: for a trip, maybe the arrival.
 * @property {string} shiftId The id of its shift's first punch.
 * @property {'work'|'travel'} kind
 * @property {string} start
 * @property {?string} end
 * @property {{start: string, end: ?string, isPaid?: true}[]} breaks
 * @property {number} workedMin Likewise `breakMin`, and the `paidBreakMin` that it includes. For
 *   `earlyMin` and `overtimeMin` see `segmentsOf`.
 */

/**
 * @typedef {object} Day One member's shifts that began on one date, from `dayOf` and `withMarks`.
 * @property {string} date
 * @property {string} status `not_started`, or the last Shift's state.
 * @property {number} workedMin Likewise `breakMin`, `paidBreakMin`, `travelMin`, `earlyMin` and `overtimeMin`.
 * @property {Segment[]} segments
 * @property {{siteId: ?string, onSiteMin: number, travelMin: number}[]} sites They add up to `workedMin`.
 * @property {string[]} flags Rows of flagKinds.js.
 * @property {{flag: string, punchId: ?string}[]} causes What raised them. A mark has no punch.
 */

/**
 * @typedef {object} Change One step of a correction or a request; see corrections.js.
 * @property {'add'|'edit'|'void'} op
 * @property {string} [punchId] To edit or void.
 * @property {string} [type] To add.
 * @property {string} [deviceTime] With any labels, what is added or changed.
 */

/**
 * @typedef {object} Request A member's wish for a correction. Nothing moves until it is approved.
 * @property {string} id
 * @property {string} memberId
 * @property {string} date
 * @property {string} reason
 * @property {Change[]} changes None in a plain message.
 * @property {'waiting'|'approved'|'declined'|'withdrawn'} state
 * @property {?string} replacedBy The later request that took this one in; see requests.js.
 * @property {?number} gainedMin The worked minutes that its approval added.
 */

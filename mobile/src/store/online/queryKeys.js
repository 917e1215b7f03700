// react-query matches keys by their start, so a short key reads again all that begin with it.

/** Everything that is worked out from punches. */
const time = ['time'];
const anyDay = [...time, 'day'];

export const queryKeys = {
  time,
  anyDay,
  day: (memberId, date) => [...anyDay, memberId, date],
  days: (range) => [...time, 'days', range],
  dayHistory: (memberId, date, signs) => [...time, 'changes', memberId, date, signs],
  requests: (memberId, date) => [...time, 'requests', memberId, date],
  punchMap: (date) => [...time, 'map', date],
  siteFixes: (siteId) => [...time, 'siteFixes', siteId],
  board: [...time, 'board'],
  review: [...time, 'review'],
  teamTime: (by, period) => [...time, 'team', by, period],
  payRuns: [...time, 'payRuns'],
  payRun: (id) => [...time, 'payRun', id],
  nextPayRun: (terms) => [...time, 'nextPayRun', terms],
  payrollCheck: (period) => [...time, 'payrollCheck', period],

  correction: (memberId, ranges) => ['correction', memberId, ranges],
  photo: (id) => ['photo', id],
  catalog: (kind) => [kind],
  schedule: ['schedule-items'],
  towns: (search) => ['towns', search],
  members: ['members'],
  invites: ['invites'],
  invitePreview: (address, orgId, code) => ['invitePreview', address, orgId, code],
  account: ['account'],
  about: ['about'],
  alerts: ['alerts'],
  notificationPermission: ['notification-permission'],
};

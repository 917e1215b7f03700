import { lineField } from './fields.js';
import { isOwner } from './roles.js';

/** The figures of a day that a pay run pays. */
export const PAY_FIGURES = ['workedMin', 'overtimeMin', 'earlyMin'];

const eachFigure = (valueOf) =>
  Object.fromEntries(PAY_FIGURES.map((name) => [name, valueOf(name)]));

/** The pay figures of some days or lines, added up. */
export const sumOfPay = (parts) =>
  eachFigure((name) => parts.reduce((sum, part) => sum + part[name], 0));

export const payLess = (held, paid) => eachFigure((name) => held[name] - paid[name]);

export const isAnyPay = (figures) => PAY_FIGURES.some((name) => figures[name] !== 0);

/** What some lines of a pay run come to. `adjustedMin` is the worked time of their adjustments. */
export const totalsOfLines = (lines) => ({
  ...sumOfPay(lines),
  adjustedMin: sumOfPay(lines.filter(({ isAdjustment }) => isAdjustment)).workedMin,
});

/** What a run's `members` come to. */
export const totalsOfPayRun = (members) => ({
  memberCount: members.length,
  ...sumOfPay(members),
  adjustedMin: members.reduce((sum, { adjustedMin }) => sum + adjustedMin, 0),
});

/** How the payroll program knows a member. Unlike their name, they cannot change it. */
export const payrollIdField = lineField('payrollId', { max: 40, optional: true });

export const mayUndoPayRun = (admin, { createdBy }) => isOwner(admin) || admin.id === createdBy;

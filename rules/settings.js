import { refuseInput } from './fields.js';

export const DEFAULT_SETTINGS = {
  closingDay: 0,
  stdStart: '08:00',
  stdEnd: '17:00',
  scheduleEnabled: false,
  locationEnabled: false,
  travelEnabled: false,
};

export function checkStandardHours({ stdStart, stdEnd }) {
  if (stdStart === stdEnd) refuseInput('Standard hours cannot start and end at the same time.');
}

import { canonicalTimeZone } from '@team-attendance/rules';
import { getCalendars } from 'expo-localization';

export const deviceTimeZone = () => canonicalTimeZone(getCalendars()[0].timeZone ?? '') ?? 'UTC';

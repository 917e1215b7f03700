// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { getCalendars, getLocales } from 'expo-localization';

import { storage } from './storage';

// Outside any server's or user's keys, so that it outlives signing out.
const KEY = 'language';

export const preferredLocales = () => getLocales().map(({ languageTag }) => languageTag);

export const uses24HourClock = () => getCalendars()[0].uses24hourClock;

export const readChosenLanguage = () => storage.get(KEY);

export const saveChosenLanguage = (language) => storage.set(KEY, language);

export const announceLanguage = () => {};

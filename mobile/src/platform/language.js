import { i18n } from '@lingui/core';
import { useSyncExternalStore } from 'react';

import { setFormats } from '../words/dateFormats';
import { LANGUAGES } from '../words/languages';
import {
  announceLanguage,
  preferredLocales,
  readChosenLanguage,
  saveChosenLanguage,
  uses24HourClock,
} from './phoneLocale';

const languageOf = (locale) => locale.split('-')[0];
const isSpoken = (language) => Object.hasOwn(LANGUAGES, language);
const phoneLanguage = () => preferredLocales().map(languageOf).find(isSpoken) ?? 'en';

/** The language as it is written where the phone is: British dates for a British phone. */
function localeFor(language) {
  const locales = preferredLocales();
  const region = /-([A-Z]{2}|\d{3})(?:-|$)/.exec(locales[0])?.[1];
  const inRegion = region ? `${language}-${region}` : language;
  return locales.find((locale) => languageOf(locale) === language) ?? inRegion;
}

let shown = null;

async function show(language) {
  const { messages } = await LANGUAGES[language].load();
  const formats = { locale: localeFor(language), uses24Hours: uses24HourClock() };
  if (JSON.stringify(formats) === shown) return;
  shown = JSON.stringify(formats);
  setFormats(formats);
  announceLanguage(language);
  i18n.loadAndActivate({ locale: language, locales: formats.locale, messages });
}

/** Takes up the chosen language or else the phone's, and the phone's clock. Nothing has words before it. */
export async function loadLanguage() {
  const chosen = await readChosenLanguage().catch(() => null);
  await show(isSpoken(chosen) ? chosen : phoneLanguage());
}

/** Choosing the phone's own language goes back to following the phone. */
export async function chooseLanguage(language) {
  await show(language);
  await saveChosenLanguage(language === phoneLanguage() ? '' : language);
}

/** `listener()` hears of a new language or clock. Returns a function that stops it. */
export const watchLanguage = (listener) => i18n.on('change', listener);

/** `listener`, whose latest call is made again at each new language or clock. Until it has had one, nothing is. */
export function repeatedOnLanguage(listener) {
  let repeat = null;
  watchLanguage(() => repeat?.());
  return (...values) => {
    repeat = () => listener(...values);
    repeat();
  };
}

/** `{language, wording}`. The component is drawn again whenever `wording` changes, which is null at first. */
export function useLanguage() {
  const wording = useSyncExternalStore(watchLanguage, () => shown);
  return { language: i18n.locale, wording };
}

import { generateMessageId } from '@lingui/message-utils/generateMessageId';
import { getCalendars, getLocales } from 'expo-localization';

import { loadLanguage } from '../src/platform/language';
import { LANGUAGES } from '../src/words/languages';

/** Changes the phone's language and clock for one test, and has the app take them up. */
export async function setPhone(languageTag, { uses24hourClock }) {
  getLocales.mockReturnValue([{ languageTag }]);
  getCalendars.mockReturnValue([{ timeZone: 'Europe/Berlin', uses24hourClock }]);
  await loadLanguage();
}

/** Puts a test's own `translations`, by their English, into the Spanish catalog. */
export async function plantSpanish(translations) {
  const { messages } = await LANGUAGES.es.load();
  for (const [english, parts] of Object.entries(translations)) {
    messages[generateMessageId(english)] = parts;
  }
}

beforeEach(() => setPhone('en-US', { uses24hourClock: true }));

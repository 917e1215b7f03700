// In localStorage, which answers at once: the catalog is fetched while the database opens.
const KEY = 'language';

export const preferredLocales = () => navigator.languages;

/** A browser does not tell the phone's own switch, so this is what its locale has. */
export const uses24HourClock = () =>
  !new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions().hour12;

export const readChosenLanguage = async () => localStorage.getItem(KEY);

export const saveChosenLanguage = async (language) => localStorage.setItem(KEY, language);

export const announceLanguage = (language) => (document.documentElement.lang = language);

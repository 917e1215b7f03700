// In localStorage, which answers at once: the catalog is fetched while the database opens.
const KEY = 'language';

// A Linux browser may name its system's locale, such as "C", which Intl refuses.
const LANGUAGE_TAG = /^[a-z]{2,3}(-[a-z\d]{1,8})*$/i;

export const preferredLocales = () => navigator.languages.filter((tag) => LANGUAGE_TAG.test(tag));

/** A browser does not tell the phone's own switch, so this is what its locale has. */
export const uses24HourClock = () =>
  !new Intl.DateTimeFormat(preferredLocales(), { hour: 'numeric' }).resolvedOptions().hour12;

export const readChosenLanguage = async () => localStorage.getItem(KEY);

export const saveChosenLanguage = async (language) => localStorage.setItem(KEY, language);

export const announceLanguage = (language) => (document.documentElement.lang = language);

// What the phone itself says for the app. Expo reads this without Babel, so each text is marked for
// extraction by a comment, and its English is its id in the catalogs.
const fs = require('node:fs');
const path = require('node:path');

const { format } = require('../lingui.config');
const { LANGUAGES } = require('../src/words/languages');

const PERMISSION_TEXTS = {
  NSCameraUsageDescription:
    /* i18n */ "The camera takes the photos that you attach to a day's work.",
  NSPhotoLibraryUsageDescription:
    /* i18n */ "The photos that you choose are attached to a day's work.",
  NSLocationWhenInUseUsageDescription:
    /* i18n */ 'Your team records your location when you clock in and clock out, and at no other time.',
  // Never shown. App Store Connect refuses an app that links CoreMotion, as expo-location does, without it.
  NSMotionUsageDescription:
    /* i18n */ 'Team Attendance does not read your motion activity, and never asks for it.',
  // A release would otherwise have none, and iOS would not let it reach a server in the office.
  NSLocalNetworkUsageDescription:
    /* i18n */ "Your punches go to your team's server, which may be on this network.",
};

/** In the phone's list of widgets, under the names of Android's strings. */
const WIDGET_TEXTS = {
  widget_name: /* i18n */ 'Punch clock',
  widget_description: /* i18n */ "Today's status, and punches in one tap.",
};

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

/** For each language, a function from one of these texts to its translation. */
const translators = mapValues(LANGUAGES, (_, language) => {
  const file = path.join(__dirname, `../src/words/catalogs/${language}.po`);
  const catalog = format.parse(fs.readFileSync(file, 'utf8'), {});
  return (english) => catalog[english]?.translation || english;
});

// Expo puts each value between double quotes as it is, for both systems.
const escaped = (text) => text.replace(/["\\]/g, '\\$&');

/** For Expo's `locales`. Android has no permission texts but its own. */
const locales = mapValues(translators, (translate) =>
  mapValues({ ios: PERMISSION_TEXTS, android: WIDGET_TEXTS }, (texts) =>
    mapValues(texts, (english) => escaped(translate(english))),
  ),
);

const localizationsOf = (english) =>
  mapValues(translators, (translate) => ({
    stringUnit: { state: 'translated', value: translate(english) },
  }));

/** Xcode's string catalog for the iOS widget, which is a bundle of its own. */
const widgetStringCatalog = {
  version: '1.0',
  sourceLanguage: 'en',
  strings: Object.fromEntries(
    Object.values(WIDGET_TEXTS).map((english) => [
      english,
      { extractionState: 'manual', localizations: localizationsOf(english) },
    ]),
  ),
};

module.exports = { locales, PERMISSION_TEXTS, WIDGET_TEXTS, widgetStringCatalog };

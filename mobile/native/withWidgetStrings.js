const { AndroidConfig, withStringsXml } = require('expo/config-plugins');

const { WIDGET_TEXTS } = require('./systemWords');

/** The Android widget's name and description in any other language. `locales` has the app's own. */
module.exports = (config) =>
  withStringsXml(config, (mod) => {
    const items = Object.entries(WIDGET_TEXTS).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });

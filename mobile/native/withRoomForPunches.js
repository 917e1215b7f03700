const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** AsyncStorage's own limit on Android is 6 MB, which saved logs could fill, leaving none for a tap. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter(({ key }) => key !== KEY);
    return { ...mod, modResults: [...others, { type: 'property', key: KEY, value: '64' }] };
  });

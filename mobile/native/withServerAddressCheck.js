const { WarningAggregator, withDangerousMod } = require('expo/config-plugins');

function check(config) {
  const { serverUrl } = config.extra;
  if (!/^https?:\/\/\S+$/.test(serverUrl ?? '')) {
    throw new Error(
      "Set SERVER_URL in mobile/.env to your server's address, such as https://crew.example.com",
    );
  }
  if (serverUrl.startsWith('http:')) {
    const warning = 'Plain http is for development builds. A release needs https.';
    WarningAggregator.addWarningForPlatform(config.modRequest.platform, 'SERVER_URL', warning);
  }
  return config;
}

/** Stops a phone build that has no server. As a mod it runs in prebuild only, so the web build needs none. */
module.exports = (config) =>
  withDangerousMod(withDangerousMod(config, ['android', check]), ['ios', check]);

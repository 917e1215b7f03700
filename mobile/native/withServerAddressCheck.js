const { WarningAggregator, withDangerousMod } = require('expo/config-plugins');

function check(config) {
  const { serverUrl } = config.extra;
  if (!serverUrl) return config;
  if (!/^https?:\/\/\S+$/.test(serverUrl)) {
    throw new Error(
      "SERVER_URL in mobile/.env must be your server's address, such as https://crew.example.com",
    );
  }
  if (serverUrl.startsWith('http:')) {
    const warning = 'Plain http is for development builds. A release needs https.';
    WarningAggregator.addWarningForPlatform(config.modRequest.platform, 'SERVER_URL', warning);
  }
  return config;
}

/** Stops a phone build whose default server is mistyped. As a mod it runs in prebuild only. */
module.exports = (config) =>
  withDangerousMod(withDangerousMod(config, ['android', check]), ['ios', check]);

// The app's own manifest. `pod install` adds what its libraries declare. Without one, it would link
// the widget's file into the app, as the first of that name that it finds.

const collected = (kind) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
  NSPrivacyCollectedDataTypeLinked: true,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
});

const KINDS = [
  'EmailAddress',
  'Name',
  'UserID',
  'OtherUserContent',
  'PhotosorVideos',
  'PreciseLocation',
];

module.exports = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: KINDS.map(collected),
  NSPrivacyAccessedAPITypes: [
    {
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      // The app group's defaults, which it shares with the widget.
      NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
    },
  ],
};

import { Linking, Platform } from 'react-native';

export const openPage = (url) => Linking.openURL(url);

/** Whether this is a phone's browser. No page can tell whether our app is installed there. */
export const mayHaveTheApp = () =>
  Platform.OS === 'web' && /Android|iPhone|iPad/.test(navigator.userAgent);

// In the same tab, or a blank one would be left behind.
export const openTheApp = (appLink) => Linking.openURL(appLink, '_self');

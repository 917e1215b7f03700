import * as Linking from 'expo-linking';

/** The address that launched the app, if any. */
export const readOpenedLink = () => Linking.getLinkingURL();

/** Calls `listener(url)` for links opened while the app runs. Returns a function that stops it. */
export function watchOpenedLinks(listener) {
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}

export const clearOpenedLink = () => Linking.clearInitialURL();

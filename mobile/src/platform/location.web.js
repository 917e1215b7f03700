import * as Location from 'expo-location';

// Without `maximumAge`, a browser repeats its first fix for ever.
const FRESH_FIX = { accuracy: Location.Accuracy.High, maximumAge: 0 };

export const allowLocation = async () =>
  (await Location.requestForegroundPermissionsAsync()).granted;

/** A browser answers with the first fix that it has, so there is nothing to watch. */
export async function locate({ onStart } = {}) {
  if (!(await allowLocation())) return null;
  onStart?.();
  const { coords } = await Location.getCurrentPositionAsync(FRESH_FIX);
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
}

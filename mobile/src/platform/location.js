import * as Location from 'expo-location';

// Without `maximumAge`, a browser repeats its first fix for ever.
const FRESH_FIX = { accuracy: Location.Accuracy.High, maximumAge: 0 };

/** Shows the system's question, unless it has been answered. */
export const allowLocation = async () =>
  (await Location.requestForegroundPermissionsAsync()).granted;

/** One fix as `{lat, lng, accuracyM}`, or null if not allowed. It may never resolve: time it. */
export async function locate() {
  if (!(await allowLocation())) return null;
  const { coords } = await Location.getCurrentPositionAsync(FRESH_FIX);
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
}

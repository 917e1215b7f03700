import * as Location from 'expo-location';
import { Platform } from 'react-native';

// A watch, because iOS holds a single fix back until it is within 10 m, which indoors is never.
const EVERY_FIX = {
  accuracy: Location.Accuracy.High,
  timeInterval: 500,
  distanceInterval: 0,
  // Android would otherwise offer Google's location service again at every punch.
  mayShowUserSettingsDialog: false,
};

// Enough to tell one site from the next, so a punch waits no longer for a better fix.
const GOOD_ENOUGH_M = 30;

const STALE_AFTER_MS = 15_000;

// iOS starts with the last fix that it has, however old, and marks an invalid one by a negative
// accuracy. Android drops old ones itself, and may date a fix by another clock than the phone's.
const isUsable = ({ coords, timestamp }) =>
  !(coords.accuracy < 0) && (Platform.OS !== 'ios' || Date.now() - timestamp <= STALE_AFTER_MS);

const errorOf = (fix) => fix?.accuracyM ?? Infinity;

/** Shows the system's question, unless it has been answered, and resolves with the answer. */
export async function allowLocation() {
  // On Android even a request with a known answer may put the app in the background for a moment.
  const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
  if (granted || !canAskAgain) return granted;
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

/** Watches the phone's position for one punch. `taps/fixWait.js` has the contract. */
export async function locate({ onStart, onFix, signal } = {}) {
  if (!(await allowLocation())) return null;
  onStart?.();
  // With location switched off, Android's watch would stay silent for the whole wait.
  if (!(await Location.hasServicesEnabledAsync()) || signal?.aborted) return null;

  let best = null;
  let finish;
  const finished = new Promise((resolve) => (finish = resolve));
  signal?.addEventListener('abort', finish);

  function consider(position) {
    if (!isUsable(position)) return;
    const { coords } = position;
    const fix = { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
    if (errorOf(fix) > errorOf(best)) return;
    best = fix;
    onFix?.(fix);
    if (errorOf(fix) <= GOOD_ENOUGH_M) finish();
  }

  const watch = await Location.watchPositionAsync(EVERY_FIX, consider, finish);
  await finished;
  watch.remove();
  return best;
}

import { requireNativeModule } from 'expo';

// Our own, in mobile/modules. No library of Expo's asks for this time.
const BackgroundTime = requireNativeModule('BackgroundTime');

/** Keeps iOS from suspending the app, for about 30 seconds at most, until `work` is done. */
export async function finishBeforeSuspension(work) {
  const task = BackgroundTime.beginAsync();
  try {
    await work();
  } finally {
    await BackgroundTime.endAsync(await task);
  }
}

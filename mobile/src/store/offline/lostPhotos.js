// Android may close the app to make room for the camera. The photo then waits for the next launch.
import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

import { explainFailure } from '../../platform/failures';
import { formatDate } from '../../words/format';
import { useSession } from '../session/SessionContext';

/** Call it as a picker opens. It is not awaited, since a browser opens a picker only within the tap. */
export function expectPhotosFor(engine, date) {
  // A phone too full for this says so when the photo is saved.
  engine.remember({ photosExpectedFor: date }).catch(() => {});
}

async function addLostPhotos(engine, tell) {
  const date = engine.getState().prefs.photosExpectedFor;
  if (!date) return;
  const day = formatDate(date);
  const { collectLostPhotos, shrinkPhoto } = await import('../../platform/photoPicker');
  for (const photo of await collectLostPhotos()) {
    await engine.addPhoto(date, await shrinkPhoto(photo));
    tell(t`Photo added to ${day}`);
  }
}

/** Adds such photos to the day that they were meant for, and says so through `tell(text, tone)`. */
export function useLostPhotos(tell) {
  const { engine } = useSession();
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const collect = () =>
      addLostPhotos(engine, tell).catch((error) => tell(explainFailure(error), 'red'));
    collect();
    // The picker's result may reach the app after its first screen.
    const appState = AppState.addEventListener(
      'change',
      (state) => state === 'active' && collect(),
    );
    return () => appState.remove();
  }, [engine, tell]);
}

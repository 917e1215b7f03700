import { MAX_PHOTO_EDGE, Refusal } from '@team-attendance/rules';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const JPEG = { format: SaveFormat.JPEG, compress: 0.8 };

const notAPhoto = () => new Refusal('not_an_image', 'That file is not a photo that can be read.');

const urisOf = ({ assets }) => (assets ?? []).map(({ uri }) => uri);

/** Resolves with the address of the photo in a list, which is empty if the member backs out. */
export async function takePhoto() {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new Refusal('no_camera', "Allow the camera in your phone's settings to take a photo.");
  }
  return urisOf(await ImagePicker.launchCameraAsync());
}

/** The system's picker needs no permission. `most` is only advice: a browser ignores it. */
export const choosePhotos = (most) =>
  ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: true, selectionLimit: most }).then(
    urisOf,
    () => Promise.reject(notAPhoto()),
  );

async function redraw(context) {
  // Measured after decoding, because a picker may report a turned photo's sides swapped, or as 0.
  let image = await context.renderAsync();
  const { width, height } = image;
  if (Math.max(width, height) > MAX_PHOTO_EDGE) {
    image.release();
    const longEdge = width >= height ? 'width' : 'height';
    image = await context.resize({ [longEdge]: MAX_PHOTO_EDGE }).renderAsync();
  }
  return image.saveAsync(JPEG).finally(() => image.release());
}

/** Resolves with `{uri}` of a JPEG within the size limit. Redrawing drops its GPS tags. */
export function shrinkPhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  return redraw(context)
    .catch(() => Promise.reject(notAPhoto()))
    .finally(() => context.release());
}

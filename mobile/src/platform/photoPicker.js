import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE, Refusal } from '@team-attendance/rules';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const JPEG = { format: SaveFormat.JPEG, compress: 0.8 };
const PNG = { format: SaveFormat.PNG, base64: true };
const OPAQUE_TYPE = /jpe?g|hei[cf]/i;

const notAPhoto = () => new Refusal('not_an_image', 'photo:unreadable');

/** The photos of a picker's result, each as `shrinkPhoto` takes it. */
const photosOf = (result) => result?.assets ?? [];

/** Resolves with the photo in a list, which is empty if the member backs out. */
export async function takePhoto() {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new Refusal('no_camera', 'photo:no_camera');
  }
  return photosOf(await ImagePicker.launchCameraAsync());
}

/** The system's picker needs no permission. `most` is only advice: a browser ignores it. */
export const choosePhotos = (most) =>
  ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: true, selectionLimit: most }).then(
    photosOf,
    () => Promise.reject(notAPhoto()),
  );

/** What was taken or chosen after Android had closed the app behind the picker. Each comes once. */
export const collectLostPhotos = async () => photosOf(await ImagePicker.getPendingResultAsync());

// A JPEG has no transparency, and would turn the ground behind black writing black.
async function save(image, mimeType) {
  if (OPAQUE_TYPE.test(mimeType)) return image.saveAsync(JPEG);
  const { uri, base64 } = await image.saveAsync(PNG);
  // Only a photograph makes a PNG too large to send.
  return (base64.length * 3) / 4 <= MAX_PHOTO_BYTES ? { uri } : image.saveAsync(JPEG);
}

async function redraw(context, mimeType) {
  // Measured after decoding, because a picker may report a turned photo's sides swapped, or as 0.
  let image = await context.renderAsync();
  const { width, height } = image;
  if (Math.max(width, height) > MAX_PHOTO_EDGE) {
    image.release();
    const longEdge = width >= height ? 'width' : 'height';
    image = await context.resize({ [longEdge]: MAX_PHOTO_EDGE }).renderAsync();
  }
  return save(image, mimeType).finally(() => image.release());
}

/** Resolves with `{uri}` of a JPEG or PNG within the size limit. Redrawing drops its GPS tags. */
export function shrinkPhoto({ uri, mimeType }) {
  const context = ImageManipulator.manipulate(uri);
  return redraw(context, mimeType)
    .catch(() => Promise.reject(notAPhoto()))
    .finally(() => context.release());
}

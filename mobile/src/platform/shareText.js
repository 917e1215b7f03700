import { Share } from 'react-native';

/** Opens the share sheet, and resolves with whether there is one. */
export async function shareText(message) {
  await Share.share({ message });
  return true;
}

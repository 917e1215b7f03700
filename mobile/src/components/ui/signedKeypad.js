import { Platform } from 'react-native';

/** The `keyboardType` for a number that may be negative: an iPhone's number pads have no minus. */
export const SIGNED_KEYPAD = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// Hermes has no random source of its own for uuid to find.
export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) });

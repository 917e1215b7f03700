import { v7 } from 'uuid';

import { getRandomValues } from './random';

// Ids that begin with the time land side by side in the server's index, however many years it holds.
// Hermes has no random source of its own for uuid to find.
export const newId = () => v7({ random: getRandomValues(new Uint8Array(16)) });

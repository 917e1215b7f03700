import { randomInt } from 'node:crypto';

import { CODE_ALPHABET, CODE_LENGTH } from '#rules';

export const randomCode = (length = CODE_LENGTH) =>
  Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

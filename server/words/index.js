// The English of every reason that the rules or the server give, as ICU messages. The app's catalogs
// are extracted from these tables too. An id is part of the API, so it keeps its meaning and values.
import { setupI18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';

import calls from './calls.js';
import files from './files.js';
import input from './input.js';
import people from './people.js';
import punches from './punches.js';
import sites from './sites.js';

export const REASONS = [...calls, ...files, ...input, ...people, ...punches, ...sites];

const messages = Object.fromEntries(REASONS.map(({ id, message }) => [id, message]));
const english = setupI18n({ locale: 'en', messages: { en: messages } });
english.setMessagesCompiler(compileMessage);

/** What has no entry, such as a command's error or an earlier release's record, has its own `message`. */
export const inEnglish = ({ reason, values, message }) =>
  Object.hasOwn(messages, reason) ? english._(reason, values) : message;

/** A refusal as every reply gives it. */
export function asReply(refusal) {
  const { code, reason, values } = refusal;
  return { error: code, message: inEnglish(refusal), reason, values };
}

import fs from 'node:fs';

import { setupI18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';

import lingui from '../../mobile/lingui.config.js';
import { MOBILE } from './project.js';

export const catalogFile = (language) => `src/words/catalogs/${language}.po`;

export const readCatalog = (language, folder = MOBILE) =>
  lingui.format.parse(fs.readFileSync(`${folder}/${catalogFile(language)}`, 'utf8'), {});

/** `say(english, values)` is what the app shows in `language`, which is English where it has no other. */
export function speakerOf(language, folder) {
  const entries = Object.entries(readCatalog(language, folder));
  const i18n = setupI18n({ locale: language, messages: { [language]: {} } });
  i18n.setMessagesCompiler(compileMessage);
  return (english, values, context) => {
    const [, entry] =
      entries.find(
        ([id, each]) => (each.message ?? id) === english && (each.context ?? undefined) === context,
      ) ?? [];
    return i18n._({ id: english, message: entry?.translation || english, values });
  };
}

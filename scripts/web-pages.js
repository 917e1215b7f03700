import fs from 'node:fs';
import path from 'node:path';

import languages from '../mobile/src/words/languages.js';

const SCRIPTS = '_expo/static/js/web';

export const isCatalog = (file) =>
  Object.hasOwn(languages.LANGUAGES, path.basename(file).split('-')[0]);

const scriptTag = (address) => `<script src="${address}" defer></script>`;

function replaceOnce(page, from, to) {
  if (!page.includes(from)) throw new Error(`Expo's index.html has no ${from}`);
  return page.replace(from, to);
}

/** For mobile/src/platform/laterCode.web.js and mobile/public/preload-catalog.js. */
const listForLater = (page, name, addresses) =>
  replaceOnce(page, '</head>', `<meta name="${name}" content="${addresses.join(' ')}"></head>`);

/**
 * Makes two pages of the one that Expo exported into `folder`. index.html loads every script that
 * Home needs, so that none waits for another to ask for it. link.html, for the first visit that an
 * invite brings, loads only those of the sign-in screen.
 */
export function writePages(folder) {
  const scripts = fs.readdirSync(path.join(folder, SCRIPTS)).map((name) => `/${SCRIPTS}/${name}`);
  const chunk = (name) => scripts.find((address) => address.includes(`/${name}-`));
  const [shared, signedIn] = [chunk('__common'), chunk('SignedIn')];
  const exported = fs.readFileSync(path.join(folder, 'index.html'), 'utf8');
  const screens = scripts.filter((address) => address !== signedIn && !exported.includes(address));
  const listed = listForLater(exported, 'screen-code', screens);
  const withCatalogs = listForLater(listed, 'catalogs', scripts.filter(isCatalog));
  const page = replaceOnce(withCatalogs, '</head>', `${scriptTag('/preload-catalog.js')}</head>`);

  fs.writeFileSync(
    path.join(folder, 'index.html'),
    replaceOnce(page, scriptTag(shared), scriptTag(shared) + scriptTag(signedIn)),
  );
  fs.writeFileSync(
    path.join(folder, 'link.html'),
    listForLater(replaceOnce(page, scriptTag(shared), ''), 'shared-code', [shared, signedIn]),
  );
}

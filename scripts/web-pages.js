import fs from 'node:fs';
import path from 'node:path';

const SCRIPTS = '_expo/static/js/web';

const tagOf = (address) => `<script src="${address}" defer></script>`;

function replaceOnce(page, from, to) {
  if (!page.includes(from)) throw new Error(`Expo's index.html has no ${from}`);
  return page.replace(from, to);
}

/**
 * Makes two pages of the one that Expo exported into `folder`. index.html names every script that
 * Home needs, so that none waits for another to ask for it. link.html, for the first visit that an
 * invite brings, has only those of the sign-in screen: see mobile/src/platform/sharedCode.web.js.
 */
export function writePages(folder) {
  const names = fs.readdirSync(path.join(folder, SCRIPTS));
  const addressOf = (chunk) => `/${SCRIPTS}/${names.find((name) => name.startsWith(`${chunk}-`))}`;
  const [shared, signedIn] = [addressOf('__common'), addressOf('SignedIn')];
  const page = fs.readFileSync(path.join(folder, 'index.html'), 'utf8');

  fs.writeFileSync(
    path.join(folder, 'index.html'),
    replaceOnce(page, tagOf(shared), tagOf(shared) + tagOf(signedIn)),
  );
  fs.writeFileSync(
    path.join(folder, 'link.html'),
    replaceOnce(page, tagOf(shared), '').replace(
      '</head>',
      `<meta name="shared-code" content="${shared}"></head>`,
    ),
  );
}

import { readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';

const FOLDER = join(import.meta.dirname, 'privacy');
const PAGES = new Map(
  readdirSync(FOLDER).map((name) => [parse(name).name, readFileSync(join(FOLDER, name))]),
);

/** In the language that the app names, or else the first of the browser's that there is a page for. */
export function sendPrivacyPage({ query, headers }, reply) {
  const accepted = headers['accept-language']?.split(',').map((tag) => /[a-z]+/.exec(tag)?.[0]);
  const language = [query.lang, ...(accepted ?? []), 'en'].find((each) => PAGES.has(each));
  reply
    .type('text/html; charset=utf-8')
    .header('vary', 'accept-language')
    .send(PAGES.get(language));
}

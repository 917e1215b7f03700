import { readFile } from 'node:fs/promises';

import { button } from './steps.js';

export const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

/** Resolves with the `{name, bytes}` that the browser saves when `start` has run. */
export async function download(page, start = () => button(page, 'Create file').click()) {
  const [file] = await Promise.all([page.waitForEvent('download'), start()]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

/** Call it before the app opens. `printedText(page)` then gives the words of the last page printed. */
export const catchPrinting = (page) =>
  page.addInitScript(() => {
    window.print = () => (window.top.printedText = document.body.innerText);
  });

export const printedText = (page) => page.evaluate(() => window.printedText ?? '');

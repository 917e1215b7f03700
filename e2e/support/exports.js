import { readFile } from 'node:fs/promises';

import { answer, button } from './steps.js';

export const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

/** Presses "Create file", gives any `reply`, and resolves with the `{name, bytes}` that the browser saved. */
export async function download(page, reply) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Create file').click(),
    reply && answer(page, reply),
  ]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

/** Call it before the app opens. `printedText(page)` then gives the words of the last page printed. */
export const catchPrinting = (page) =>
  page.addInitScript(() => {
    window.print = () => (window.top.printedText = document.body.innerText);
  });

export const printedText = (page) => page.evaluate(() => window.printedText ?? '');

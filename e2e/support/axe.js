import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** The text that reaches past a side of the window, outside anything that scrolls sideways. */
const findOverflow = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir="auto"], input, textarea')]
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < -1 || right > window.innerWidth + 1;
      })
      .map((element) => `overflow: ${element.textContent || element.outerHTML}`),
  );

/** Fails on axe's serious findings, and on text that leaves the window. */
export async function scan(page, name) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  // A control is dimmed for a moment after a tap, and the drawer takes a moment to slide.
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect([...serious, ...(await findOverflow(page))], name).toEqual([]);
  }).toPass({ timeout: 45_000 });
}

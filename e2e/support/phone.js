import { expect } from '@playwright/test';

const INSETS = { top: 47, bottom: 34 };

export const SMALL_PHONE = { width: 360, height: 640 };
export const USUAL_PHONE = { width: 390, height: 844 };

/** Gives a page a phone's size, with the insets of a notch and a home bar. They outlast a reload. */
export async function holdAsPhone(page, size = USUAL_PHONE) {
  await page.setViewportSize(size);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: INSETS });
}

/** Enlarges the text of the screens loaded so far and nothing else, as a phone's setting does. */
export const enlargeText = (page, scale) =>
  page.evaluate((by) => {
    for (const { style } of [...document.styleSheets].flatMap(({ cssRules }) => [...cssRules])) {
      for (const name of ['fontSize', 'lineHeight']) {
        if (style?.[name].endsWith('px')) style[name] = `${parseFloat(style[name]) * by}px`;
      }
    }
  }, scale);

/** Whole between the insets of `holdAsPhone`, and with nothing drawn over its edges. */
export async function expectInView(locator) {
  const isInView = (element, insets) => {
    const { left, top, right, bottom } = element.getBoundingClientRect();
    if (top < insets.top || bottom > window.innerHeight - insets.bottom) return false;
    const corner = Math.min(14, (bottom - top) / 2);
    return [left + corner, (left + right) / 2, right - corner].every((x) =>
      [top + 1, bottom - 1].every((y) => element.contains(document.elementFromPoint(x, y))),
    );
  };
  await expect.poll(() => locator.evaluate(isInView, INSETS), `${locator} in view`).toBe(true);
}

const RETRY_MS = 3000;

/** A browser never asks again for a font that a weak signal lost. */
function retry(family, address) {
  setTimeout(() => {
    const font = new FontFace(family, `url("${address}")`);
    font.load().then(
      () => document.fonts.add(font),
      () => retry(family, address),
    );
  }, RETRY_MS);
}

/** Declares an icon set's font ahead of its icons, which would give up on it after 12 seconds. */
export function fetchIconFont(icons) {
  const family = icons.getFontFamily();
  icons.loadFont().catch(() => {});
  document.fonts.load(`1em ${family}`).catch(() => retry(family, icons.font[family]));
}

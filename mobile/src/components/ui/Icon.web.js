import fontAddress from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

import { colors } from '../../constants/theme';
import { afterPaint } from '../../platform/afterPaint';

const RETRY_MS = 3000;

// The library's font without its component, which draws each icon twice and polls for the font.
// public/index.html shows the glyphs once it has come.
async function loadFont() {
  try {
    document.fonts.add(await new FontFace('ionicons', `url("${fontAddress}")`).load());
    document.body.classList.add('has-icon-font');
  } catch {
    setTimeout(loadFont, RETRY_MS);
  }
}
afterPaint(loadFont);

export default function Icon({ name, size = 20, color = colors.primary }) {
  const glyph = String.fromCharCode(glyphs[name]);
  return <span aria-hidden data-glyph={glyph} style={{ color, fontSize: size }} />;
}

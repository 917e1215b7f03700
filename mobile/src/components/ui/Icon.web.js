import fontAddress from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

import { colors } from '../../constants/theme';

// The library's font without its component, which draws each icon twice at launch and polls for the font.
const font = new FontFace('ionicons', `url("${fontAddress}")`, { display: 'block' });
document.fonts.add(font);

export default function Icon({ name, size = 20, color = colors.primary }) {
  const box = { flex: 'none', width: size, height: size, userSelect: 'none' };
  return (
    <span aria-hidden style={{ ...box, color, font: `${size}px/1 ionicons` }}>
      {String.fromCodePoint(glyphs[name])}
    </span>
  );
}

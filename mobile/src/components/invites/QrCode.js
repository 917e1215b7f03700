import { create } from 'qrcode';
import { useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../constants/theme';

function drawingOf(text) {
  const { size, data } = create(text).modules;
  const squareAt = (index) => `M${index % size} ${Math.floor(index / size)}h1v1h-1z`;
  const squares = Array.from(data, (isDark, index) => (isDark ? squareAt(index) : ''));
  return { viewBox: `0 0 ${size} ${size}`, outline: squares.join('') };
}

/** Needs a light margin around it to be scanned. */
export default function QrCode({ text, size }) {
  const { viewBox, outline } = useMemo(() => drawingOf(text), [text]);
  return (
    <Svg width={size} height={size} viewBox={viewBox}>
      <Path d={outline} fill={colors.navy} />
    </Svg>
  );
}

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors, spacing, tones } from '../../constants/theme';
import { formatDistance } from '../../words/format';
import { Row, Text } from '../ui';
import DrawnPin from './DrawnPin';
import { projectionOf, roundLengthWithin } from './mapFrame';

const LONGEST_RULER = 90;
const RULER_ROOM = 28;
const LEAST_RADIUS = 4;
const NAME_WIDTH = 140;
const NAME_HEIGHT = 18;

function gridOf(width, height, step) {
  const lines = (length, draw) =>
    Array.from({ length: Math.ceil(length / step) }, (_, index) => draw(spacing.md + index * step));
  const down = lines(width, (x) => `M${x} 0V${height}`);
  return [...down, ...lines(height, (y) => `M0 ${height - y}H${width}`)].join('');
}

/** The map without streets, for a browser, a build with no key, and no signal. See PlaceMap. */
export default function ScaleDrawing({ label, region, pins, circles, onMove }) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const measure = ({ nativeEvent }) => setSize(nativeEvent.layout);
  if (width === 0) return <View style={styles.drawing} onLayout={measure} />;

  const { metresPerPixel, toPoint, toPosition } = projectionOf(region, width, height - RULER_ROOM);
  const rulerM = roundLengthWithin(LONGEST_RULER * metresPerPixel);
  const ruler = rulerM / metresPerPixel;
  const placed = (marks) =>
    marks
      .map((mark) => ({ ...mark, ...toPoint(mark) }))
      .filter(({ x, y }) => Math.abs(x - width / 2) < width && Math.abs(y - height / 2) < height);
  const rings = placed(circles).map((circle) => ({
    ...circle,
    radius: Math.max(LEAST_RADIUS, circle.radiusM / metresPerPixel),
  }));

  const isInView = ({ x, y }) => x > 0 && x < width && y > 0 && y < height - RULER_ROOM;

  /** Under its circle, or over it where the ruler is in the way, and never past a side. */
  function renderName({ id, x, y, radius, name }) {
    const fitsBelow = y + radius + NAME_HEIGHT < height - RULER_ROOM;
    const place = {
      left: Math.max(0, Math.min(x - NAME_WIDTH / 2, width - NAME_WIDTH)),
      top: fitsBelow ? y + radius : y - radius - NAME_HEIGHT,
    };
    return (
      <Text
        key={id}
        variant="caption"
        centered
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.name, place]}
      >
        {name}
      </Text>
    );
  }

  return (
    <View role="img" aria-label={label} style={styles.drawing} onLayout={measure}>
      <Svg width={width} height={height}>
        <Path d={gridOf(width, height, ruler)} stroke={tones.navy.border} />
        {rings.map(({ id, x, y, radius, color }) => (
          <Circle
            key={id}
            cx={x}
            cy={y}
            r={radius}
            fill={color}
            fillOpacity={0.15}
            stroke={color}
            strokeWidth={2}
          />
        ))}
      </Svg>
      {rings.filter(isInView).map(renderName)}
      <Row gap={spacing.sm} style={styles.legend}>
        <View style={[styles.ruler, { width: ruler }]} />
        <Text variant="caption">{formatDistance(rulerM)}</Text>
      </Row>
      {placed(pins).map((pin) => (
        <DrawnPin key={pin.id} {...pin} onDrop={onMove && ((point) => onMove(toPosition(point)))} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { flex: 1, userSelect: 'none' },
  name: { position: 'absolute', width: NAME_WIDTH, lineHeight: NAME_HEIGHT },
  legend: {
    position: 'absolute',
    bottom: 0,
    insetInline: 0,
    minHeight: RULER_ROOM,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.card,
  },
  ruler: { height: spacing.sm, borderWidth: 2, borderTopWidth: 0, borderColor: colors.text },
});

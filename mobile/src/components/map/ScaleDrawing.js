import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors, sizes, spacing, tones } from '../../constants/theme';
import { formatDistance } from '../../words/format';
import { Row, Text } from '../ui';
import DrawnPin from './DrawnPin';
import { projectionOf, roundLengthWithin } from './mapFrame';
import { clustersOf, labelsOf } from './mapLayout';

const countPunches = (count) => plural(count, { one: '# punch', other: '# punches' });

const LONGEST_RULER = 90;
const RULER_ROOM = 28;
const LEAST_RADIUS = 4;
const NAME_WIDTH = 140;
const NAME_HEIGHT = 18;
const LETTER_WIDTH = 9;
const PIN = { width: 28, height: 38 };

function gridOf(width, height, step) {
  const lines = (length, draw) =>
    Array.from({ length: Math.ceil(length / step) }, (_, index) => draw(spacing.md + index * step));
  const down = lines(width, (x) => `M${x} 0V${height}`);
  return [...down, ...lines(height, (y) => `M0 ${height - y}H${width}`)].join('');
}

/** The map without streets, for a browser, a build with no key, and no signal. See PlaceMap. */
export default function ScaleDrawing({ label, region, pins, circles, onMove, onOpen }) {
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

  const clusters = clustersOf(placed(pins), sizes.target);
  const labels = labelsOf(rings.filter(isInView), {
    frame: { width, height: height - RULER_ROOM },
    taken: clusters.map(({ x, y }) => ({ ...PIN, left: x - PIN.width / 2, top: y - PIN.height })),
    sizeOf: ({ name }) => ({
      width: Math.min(NAME_WIDTH, (name.length + 1) * LETTER_WIDTH),
      height: NAME_HEIGHT,
    }),
  });

  function renderCluster({ x, y, pins: held }) {
    const several = {
      color: colors.text,
      mark: `×${held.length}`,
      title: countPunches(held.length),
    };
    const { color, mark, title } = held.length > 1 ? several : held[0];
    return (
      <DrawnPin
        key={held[0].id}
        {...{ x, y, color, mark }}
        title={t`Pin: ${title}`}
        onPress={onOpen && (() => onOpen(held))}
        onDrop={onMove && ((point) => onMove(toPosition(point)))}
      />
    );
  }

  return (
    <View role="group" aria-label={label} style={styles.drawing} onLayout={measure}>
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
      {labels.map(({ ring, box }) => (
        <View key={ring.id} testID="site-label" style={[styles.name, box]}>
          <Text variant="caption" keepEnd allowFontScaling={false}>
            {ring.name}
          </Text>
        </View>
      ))}
      <Row gap={spacing.sm} style={styles.legend}>
        <View style={[styles.ruler, { width: ruler }]} />
        <Text variant="caption">{formatDistance(rulerM)}</Text>
      </Row>
      {clusters.map(renderCluster)}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { flex: 1, userSelect: 'none' },
  name: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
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

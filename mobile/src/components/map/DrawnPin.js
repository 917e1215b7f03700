import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors, sizes } from '../../constants/theme';
import { Text } from '../ui';

const SIZE = sizes.target;
// A drop whose tip is at the middle of the bottom edge.
const OUTLINE = 'M24 47C20 40 11 33 11 24a13 13 0 0 1 26 0c0 9-9 16-13 23z';
const AT_REST = { dx: 0, dy: 0 };

/** A pin whose tip is at `x`, `y`. With `onDrop({x, y})` it can be dragged. */
export default function DrawnPin({ x, y, color, mark, onDrop }) {
  const grabbedAt = useRef(null);
  const [drag, setDrag] = useState(AT_REST);
  const dragOf = ({ nativeEvent: { pageX, pageY } }) => ({
    dx: pageX - grabbedAt.current.pageX,
    dy: pageY - grabbedAt.current.pageY,
  });

  const dragging = onDrop && {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { pageX, pageY } }) {
      grabbedAt.current = { pageX, pageY };
      // Keeps Android's scroll view from taking the gesture.
      return true;
    },
    onResponderMove: (event) => setDrag(dragOf(event)),
    onResponderTerminate: () => setDrag(AT_REST),
    onResponderRelease(event) {
      const { dx, dy } = dragOf(event);
      setDrag(AT_REST);
      if (dx !== 0 || dy !== 0) onDrop({ x: x + dx, y: y + dy });
    },
  };

  const place = { left: x + drag.dx - SIZE / 2, top: y + drag.dy - SIZE };
  return (
    <View testID="pin" style={[styles.pin, onDrop && styles.draggable, place]} {...dragging}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Path d={OUTLINE} fill={color} stroke={colors.card} strokeWidth={1.5} />
        {!mark && <Circle cx={24} cy={24} r={5} fill={colors.card} />}
      </Svg>
      <Text variant="caption" color={colors.onDark} allowFontScaling={false}>
        {mark}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  draggable: { cursor: 'pointer', touchAction: 'none' },
});

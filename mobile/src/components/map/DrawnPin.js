import { useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors, sizes } from '../../constants/theme';
import { Text, Touchable } from '../ui';
import { SheetHoldContext } from '../ui/Sheet';

const SIZE = sizes.target;
// A drop whose tip is at the middle of the bottom edge.
const OUTLINE = 'M24 47C20 40 11 33 11 24a13 13 0 0 1 26 0c0 9-9 16-13 23z';
const AT_REST = { dx: 0, dy: 0 };

/** A pin whose tip is at `x`, `y`. With `onDrop({x, y})` it can be dragged; with `onPress` it is a button. */
export default function DrawnPin({ x, y, color, mark, title, onDrop, onPress }) {
  const holdSheet = useContext(SheetHoldContext);
  useEffect(() => () => holdSheet(false), [holdSheet]);
  const grabbedAt = useRef(null);
  const [drag, setDrag] = useState(AT_REST);
  const dragOf = ({ nativeEvent: { pageX, pageY } }) => ({
    dx: pageX - grabbedAt.current.pageX,
    dy: pageY - grabbedAt.current.pageY,
  });

  function letGo() {
    setDrag(AT_REST);
    holdSheet(false);
  }

  const dragging = onDrop && {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { pageX, pageY } }) {
      grabbedAt.current = { pageX, pageY };
      holdSheet(true);
      // Keeps Android's scroll view from taking the gesture.
      return true;
    },
    onResponderMove: (event) => setDrag(dragOf(event)),
    onResponderTerminate: letGo,
    onResponderRelease(event) {
      const { dx, dy } = dragOf(event);
      letGo();
      if (dx !== 0 || dy !== 0) onDrop({ x: x + dx, y: y + dy });
    },
  };

  const place = { left: x + drag.dx - SIZE / 2, top: y + drag.dy - SIZE };
  const Frame = onPress ? Touchable : View;
  const handlers = onPress ? { label: title, onPress } : dragging;
  return (
    <Frame testID="pin" style={[styles.pin, onDrop && styles.draggable, place]} {...handlers}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Path d={OUTLINE} fill={color} stroke={colors.card} strokeWidth={1.5} />
        {!mark && <Circle cx={24} cy={24} r={5} fill={colors.card} />}
      </Svg>
      <Text variant="caption" color={colors.onDark} allowFontScaling={false}>
        {mark}
      </Text>
    </Frame>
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

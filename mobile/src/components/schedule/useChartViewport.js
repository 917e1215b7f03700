import { addDays, daysBetween } from '@team-attendance/rules';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Animated, Platform, useWindowDimensions } from 'react-native';

const BASE = { day: 26, row: 56, names: 132, header: 44 };
const MAX_TEXT_SCALE = 2;
// Drawn beyond the edges, so that a fast scroll meets no blank.
const BLOCK = 4;

/** The indexes to draw: those on screen from `first`, and a block or two on each side. */
function indexesAround(first, onScreen, count) {
  const start = Math.max(0, Math.min(first, count - onScreen) - BLOCK);
  const end = Math.min(count, first + onScreen + 2 * BLOCK);
  return Array.from({ length: end - start }, (_, index) => start + index);
}

/**
 * The chart's sizes, which follow the phone's text size, and the `rows` and `columns` near enough
 * to the screen to draw. `across` and `down` are the props of its two scroll views.
 * `openingDate()` gives the date to start at.
 */
export function useChartViewport({ window, openingDate, rowCount }) {
  const screen = useWindowDimensions();
  const scale = Math.min(Math.max(screen.fontScale, 1), MAX_TEXT_SCALE);
  const size = {
    day: BASE.day * scale,
    row: BASE.row * scale,
    header: BASE.header * scale,
    names: Math.min(BASE.names * scale, screen.width / 2),
  };
  const columnCount = daysBetween(window.from, window.to) + 1;

  const [leftDate, setLeftDate] = useState(openingDate);
  const [topRow, setTopRow] = useState(0);
  const [scrollX] = useState(() => new Animated.Value(0));
  const scroller = useRef(null);
  const shownDate = useRef(leftDate);

  // An edit can move the window's first date. The dates on screen stay where they are.
  const keepPlace = useCallback(() => {
    const x = Math.max(0, daysBetween(window.from, shownDate.current)) * size.day;
    scroller.current?.scrollTo({ x, animated: false });
  }, [window.from, size.day]);
  useEffect(keepPlace, [keepPlace]);

  const onScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: Platform.OS !== 'web',
        listener({ nativeEvent: { contentOffset } }) {
          shownDate.current = addDays(window.from, Math.round(contentOffset.x / size.day));
          setLeftDate(shownDate.current);
        },
      }),
    [scrollX, window.from, size.day],
  );

  const leftColumn = Math.max(0, daysBetween(window.from, leftDate));
  return {
    size,
    scrollX,
    leftDate: addDays(window.from, leftColumn),
    width: columnCount * size.day,
    rows: indexesAround(topRow, Math.ceil(screen.height / size.row), rowCount),
    columns: indexesAround(leftColumn, Math.ceil(screen.width / size.day), columnCount),
    across: { ref: scroller, onScroll, onContentSizeChange: keepPlace, scrollEventThrottle: 16 },
    down: {
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent: { contentOffset } }) =>
        setTopRow(Math.max(0, Math.floor(contentOffset.y / size.row / BLOCK) * BLOCK)),
    },
  };
}

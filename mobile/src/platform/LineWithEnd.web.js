import { Children } from 'react';
import { StyleSheet, Text } from 'react-native';

// The last words of up to 14 characters, or else the last 8 characters, each with its accents.
const END = /( .{1,14}|(?:\P{M}\p{M}*){8})$/u;

/** CSS can only cut off a line's end, so the end stands in a box of its own that does not shrink. */
export default function LineWithEnd({ children, style, ...props }) {
  const text = Children.toArray(children).join('');
  const at = Math.max(0, text.search(END));
  if (at === 0)
    return (
      <Text numberOfLines={1} style={style} {...props}>
        {text}
      </Text>
    );
  return (
    <Text style={[styles.line, style]} {...props}>
      <Text style={styles.start}>{text.slice(0, at)}</Text>
      <Text style={styles.end}>{text.slice(at)}</Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { display: 'flex', minWidth: 0, maxWidth: '100%', overflow: 'hidden' },
  start: { whiteSpace: 'pre', overflow: 'hidden', textOverflow: 'ellipsis' },
  end: {
    display: 'flex',
    justifyContent: 'flex-end',
    flexShrink: 0,
    maxWidth: '100%',
    whiteSpace: 'pre',
    overflow: 'hidden',
  },
});

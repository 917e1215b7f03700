import { Children } from 'react';
import { StyleSheet, Text } from 'react-native';

// Screen readers hear a gap where the line is parted, so a word is parted only if it is very long
// or its script has no spaces.
const ENDS = [
  /.( .{1,14})$/u,
  /.((?!\p{M})[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}].{0,5})$/u,
  /\S{8}((?:\P{M}\p{M}*){8})$/u,
];

const endOf = (text) => ENDS.map((pattern) => pattern.exec(text)?.[1]).find(Boolean);

/** CSS can only cut off a line's end, so the end stands in a box of its own that does not shrink. */
export default function LineWithEnd({ children, style, ...props }) {
  const text = Children.toArray(children).join('');
  const end = endOf(text);
  if (!end)
    return (
      <Text numberOfLines={1} style={style} {...props}>
        {text}
      </Text>
    );
  return (
    <Text style={[styles.line, style]} {...props}>
      <Text style={styles.start}>{text.slice(0, -end.length)}</Text>
      <Text style={styles.end}>{end}</Text>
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

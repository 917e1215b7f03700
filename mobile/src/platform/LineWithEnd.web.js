import { Children } from 'react';
import { StyleSheet, Text } from 'react-native';

// Screen readers hear a gap where the line is parted, so a word is parted only if it is very long
// or its script has no spaces.
const startOfEnd = (text) =>
  / .{1,14}$/u.exec(text)?.index ||
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}](?<!\p{M}).{0,5}$/u.exec(text)?.index ||
  /(?<=\S{8})(?:\P{M}\p{M}*){8}$/u.exec(text)?.index;

/** CSS can only cut off a line's end, so the end stands in a box of its own that does not shrink. */
export default function LineWithEnd({ children, style, ...props }) {
  const text = Children.toArray(children).join('');
  const at = startOfEnd(text);
  if (!at)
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

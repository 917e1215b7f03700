import { FlexWidget, TextWidget } from 'react-native-android-widget';

import { colors, radii, sizes, spacing, tones, typography } from '../constants/theme';

// The height, in dp, from which a heading and two lines of enlarged text fit above the buttons.
const ROOMY_FROM = 170;

/**
 * Drawn to a picture outside React, so it can use no hooks. `shown` comes back with each tap. In a
 * low widget the text keeps its size, and an urgent `notice` takes the heading's place.
 */
export default function AndroidWidget({
  title,
  color,
  clockIn,
  note,
  notice,
  buttons,
  shown,
  height,
}) {
  const isRoomy = height >= ROOMY_FROM;
  const words = notice || note;
  const text = (content, style, maxLines = 1) => (
    <TextWidget
      text={content}
      style={style}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={isRoomy}
    />
  );
  return (
    <FlexWidget style={{ ...styles.card, ...(isRoomy ? styles.roomy : styles.low) }}>
      <FlexWidget
        style={styles.summary}
        clickAction="OPEN_APP"
        accessibilityLabel={[title, clockIn, words].filter(Boolean).join('. ')}
      >
        {(isRoomy || !notice) && (
          <FlexWidget style={styles.heading}>
            {text(title, { ...styles.title, color })}
            {text(clockIn, styles.clockIn)}
          </FlexWidget>
        )}
        {notice ? text(notice, styles.notice, 2) : text(note, styles.note, isRoomy ? 2 : 1)}
      </FlexWidget>
      <FlexWidget style={styles.buttons}>
        {buttons.map((button) => (
          <FlexWidget
            key={button.action}
            clickAction={button.action}
            clickActionData={{ shown }}
            accessibilityLabel={button.label}
            style={{ ...styles.button, backgroundColor: button.fill }}
          >
            {text(button.label, { ...styles.label, color: button.color }, 2)}
          </FlexWidget>
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

const fontOf = ({ fontSize, fontWeight }) => ({ fontSize, fontWeight });

// These become Android's linear layouts, where `flex` shares out only what a size of 0 leaves over.
const styles = {
  card: {
    width: 'match_parent',
    height: 'match_parent',
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.navy,
  },
  roomy: { paddingTop: spacing.md, paddingBottom: spacing.md },
  low: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  summary: {
    width: 'match_parent',
    height: 0,
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  heading: {
    width: 'match_parent',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  title: fontOf(typography.title),
  clockIn: { ...fontOf(typography.strong), color: colors.onDark },
  note: { ...fontOf(typography.detail), color: colors.onDarkDetail },
  notice: { ...fontOf(typography.strong), color: tones.amber.bright },
  buttons: { width: 'match_parent', flexDirection: 'row', flexGap: spacing.sm },
  button: {
    width: 0,
    flex: 1,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  label: { ...fontOf(typography.strong), textAlign: 'center' },
};

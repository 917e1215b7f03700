import { FlexWidget, TextWidget } from 'react-native-android-widget';

import { colors, radii, sizes, spacing, typography } from '../constants/theme';

/** Drawn to a picture outside React, so it can use no hooks. `shown` comes back with each tap. */
export default function AndroidWidget({ title, color, clockIn, note, buttons, shown }) {
  return (
    <FlexWidget style={styles.card}>
      <FlexWidget
        style={styles.summary}
        clickAction="OPEN_APP"
        accessibilityLabel={[title, clockIn, note].filter(Boolean).join('. ')}
      >
        <FlexWidget style={styles.heading}>
          <TextWidget text={title} maxLines={1} style={{ ...styles.title, color }} />
          <TextWidget text={clockIn} maxLines={1} style={styles.clockIn} />
        </FlexWidget>
        <TextWidget text={note} maxLines={2} truncate="END" style={styles.note} />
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
            <TextWidget
              text={button.label}
              maxLines={2}
              style={{ ...styles.label, color: button.color }}
            />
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
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.navy,
  },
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

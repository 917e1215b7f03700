import { SEGMENT_OPENERS } from '@team-attendance/rules';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { describeRejection, nameOfPunch } from '../../words/flags';
import { formatClock, formatDate, formatTime } from '../../words/format';
import { Icon, Pill, Row, Text, Touchable } from '../ui';

const HARMLESS = ['voided', 'duplicate'];
const FIGURE_SPACE = '\u2007';

/** On a 12-hour clock, "7:00 AM" is as wide as "10:00 AM", so that the rows line up. */
const padded = (time) => time.padStart(formatClock('10:00').length, FIGURE_SPACE);

/** A punch as seen from the day of `date`, with `notes` beneath it and `pill` (Pill's props) beside. */
export default function PunchRow({ punch, date, calendar, siteOf, notes, pill, onPress }) {
  const { type, deviceTime, siteId, rejectReason } = punch;
  const ownDate = calendar.dateOf(Date.parse(deviceTime));
  const struck = rejectReason && styles.struck;
  // A pill tells of a draft, in which nobody has voided anything yet.
  const hasReason = Boolean(rejectReason) && !(pill && rejectReason === 'voided');
  const Box = onPress ? Touchable : View;
  return (
    <View role="listitem">
      <Box onPress={onPress} style={[styles.row, onPress && styles.target]}>
        <View style={styles.time}>
          <Text variant="strong" color={colors.primary} style={[styles.digits, struck]}>
            {padded(formatTime(deviceTime, calendar))}
          </Text>
          {ownDate !== date && (
            <Text variant="caption" color={colors.detail}>
              {formatDate(ownDate, 'monthDay')}
            </Text>
          )}
        </View>
        <View style={styles.words}>
          <Row spread wrap gap={spacing.xs}>
            <Text variant="strong" style={struck}>
              {nameOfPunch(type)}
            </Text>
            {pill && <Pill {...pill} />}
          </Row>
          {SEGMENT_OPENERS.includes(type) && Boolean(siteId) && (
            <Text variant="detail">{siteOf(siteId).name}</Text>
          )}
          {hasReason && (
            <Text
              variant="detail"
              color={HARMLESS.includes(rejectReason) ? colors.detail : colors.red}
            >
              {describeRejection(punch)}
            </Text>
          )}
          {notes.map((note) => (
            <Text key={note} variant="detail">
              {note}
            </Text>
          ))}
        </View>
        {onPress && (
          <View style={styles.pencil}>
            <Icon name="create-outline" />
          </View>
        )}
      </Box>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: 6 },
  target: { minHeight: sizes.target },
  time: {
    minWidth: 60,
    alignSelf: 'flex-start',
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.tint,
  },
  digits: { fontVariant: ['tabular-nums'] },
  struck: { color: colors.detail, textDecorationLine: 'line-through' },
  words: { flex: 1, justifyContent: 'center' },
  pencil: { paddingTop: spacing.sm },
});

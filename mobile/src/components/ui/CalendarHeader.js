import { addDays } from '@team-attendance/rules';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { formatDate } from '../../words/format';
import Row from './Row';
import Stepper from './Stepper';
import Text from './Text';

const A_SUNDAY = '2023-01-01';

const weekdaysFrom = (firstDay) =>
  Array.from({ length: 7 }, (_, at) =>
    formatDate(addDays(A_SUNDAY, firstDay + at), 'shortWeekday'),
  );

/** Replaces the library's header, whose arrows are too small for a glove and have no names. */
export default function CalendarHeader({ month, addMonth, hideArrows, firstDay = 0 }) {
  const title = formatDate(month.toString('yyyy-MM-dd'), 'monthAndYear');
  return (
    <View style={styles.header}>
      {hideArrows ? (
        <Text variant="strong" centered>
          {title}
        </Text>
      ) : (
        <Stepper
          unit="month"
          title={title}
          onPrevious={() => addMonth(-1)}
          onNext={() => addMonth(1)}
        />
      )}
      <Row aria-hidden gap={0}>
        {weekdaysFrom(firstDay).map((name) => (
          <Text
            key={name}
            variant="caption"
            color={colors.detail}
            centered
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {name}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingVertical: spacing.sm },
  weekday: { flex: 1 },
});

import { fields, problemWith } from '@team-attendance/rules';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Chips, DateField, Field } from '../ui';
import Input from '../ui/Input';
import { instantsOf, readClockTime } from './clockTime';

const OCCURRENCES = [
  { value: 0, title: 'Before the clocks went back' },
  { value: 1, title: 'After the clocks went back' },
];

/**
 * A react-hook-form field for a date and a typed time on the team's clock. Its value is a clock
 * time (see clockTime.js); `min` and `max` bound the date.
 */
export default function ClockTimeField({ control, name, calendar, min, max, hint, ...props }) {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (value) => problemWith((each) => readClockTime(each, calendar), value) },
  });
  const { date, time, occurrence } = field.value;
  const isRepeated =
    !problemWith(fields.timeOfDay, time) && instantsOf(field.value, calendar).length > 1;

  return (
    <View style={styles.fields}>
      <DateField
        label="Date"
        value={date}
        min={min}
        max={max}
        onChange={(chosen) => field.onChange({ date: chosen, time })}
      />
      <Field label="Time" hint={hint} error={fieldState.error?.message}>
        <Input
          ref={field.ref}
          label="Time"
          icon="time-outline"
          placeholder="HH:MM"
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
          value={time}
          invalid={fieldState.invalid}
          onChangeText={(typed) => field.onChange({ date, time: typed })}
          onBlur={field.onBlur}
          {...props}
        />
      </Field>
      {isRepeated && (
        <Chips
          label="This time came twice"
          options={OCCURRENCES}
          value={occurrence}
          onChange={(chosen) => field.onChange({ date, time, occurrence: chosen })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});

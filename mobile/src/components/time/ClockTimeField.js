import { t } from '@lingui/core/macro';
import { fields, problemWith } from '@team-attendance/rules';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { isClock24Hours } from '../../words/dateFormats';
import { formatClock, formatDate } from '../../words/format';
import { Chips, DateField, Field } from '../ui';
import Input from '../ui/Input';
import { instantsOf } from './clockTime';
import { dateThatFits, doubtAbout, judgeClockTime, otherHalfOf } from './typedTime';

const occurrences = () => [
  { value: 0, title: t`Before the clocks went back` },
  { value: 1, title: t`After the clocks went back` },
];

/**
 * A react-hook-form field for a date and a typed time on the team's clock. Its value is a clock
 * time (see clockTime.js); `min` and `max` bound the date.
 *
 * `within`, `usual` and `meaning` are the terms of typedTime.js. The date follows the typed time until
 * one is chosen, so a form that `hidesDate` must say in `meaning` when it is another.
 * `meaning(instant)` words what the time will mean, or throws a `Refusal`, which shows at once. Where the
 * half of the clock is in doubt (see `doubtAbout`), the form cannot be saved until the person has said which.
 */
export default function ClockTimeField({
  control,
  name,
  label = t`Time`,
  hidesDate,
  calendar,
  within,
  usual,
  meaning,
  min = within && calendar.dateOf(within.from),
  max = within && calendar.dateOf(within.to),
  hint,
  onChange,
  ...props
}) {
  const terms = { calendar, within, usual, meaning };
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: problemOf, onChange },
  });
  const [firstDate] = useState(field.value.date);
  const { date, time, occurrence } = field.value;

  function retyped(value, typed) {
    const { isDateChosen } = value;
    const fitting = isDateChosen ? value.date : (dateThatFits(typed, terms) ?? firstDate);
    return { date: fitting, time: typed, isTyped: true, isDateChosen };
  }

  /** `{other, mustChoose}`, if the value on the `other` half of the clock is on offer. */
  function choiceFor(value) {
    const otherTime = value.isTyped && otherHalfOf(value.time);
    if (!otherTime) return null;
    const other = retyped(value, formatClock(otherTime));
    const doubt = doubtAbout(judgeClockTime(value, terms), judgeClockTime(other, terms));
    return doubt && { other, mustChoose: doubt === 'ask' && !value.isMeant };
  }

  function problemOf(value) {
    const { other, mustChoose } = choiceFor(value) ?? {};
    if (!mustChoose) return judgeClockTime(value, terms).problem;
    const otherTime = other.time;
    return t`Did you mean ${otherTime}?`;
  }

  function optionFor(value) {
    const day = value.date !== date && formatDate(value.date);
    const words = [
      day,
      formatClock(fields.timeOfDay(value.time)),
      judgeClockTime(value, terms).words,
    ];
    return { value: value.time, title: words.filter(Boolean).join(' · ') };
  }

  const { other, mustChoose } = choiceFor(field.value) ?? {};
  const isTime = !problemWith(fields.timeOfDay, time);
  const isRepeated = isTime && instantsOf(field.value, calendar).length > 1;
  const { words, problem } = judgeClockTime(field.value, terms);
  // Half a time is not yet wrong, and neither is a form that has not been touched.
  const refusal = isTime && (field.value.isTyped || field.value.isDateChosen) && problem;
  // On a 12-hour phone a bare "5" is not yet the morning, so that one's refusal would only puzzle.
  const besideChoice = (isClock24Hours() || !mustChoose) && refusal;
  const error = fieldState.invalid ? problemOf(field.value) : !other && refusal;

  return (
    <View style={styles.fields}>
      {!hidesDate && (
        <DateField
          label={t`Date`}
          value={date}
          min={min}
          max={max}
          onChange={(chosen) =>
            field.onChange({ date: chosen, time, isTyped: field.value.isTyped, isDateChosen: true })
          }
        />
      )}
      <Field label={label} hint={(other ? besideChoice : words) || hint} error={error}>
        <Input
          ref={field.ref}
          label={label}
          icon="time-outline"
          placeholder={isClock24Hours() ? t`HH:MM` : t`H:MM am or pm`}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
          value={time}
          invalid={Boolean(error)}
          onChangeText={(typed) => field.onChange(retyped(field.value, typed))}
          onBlur={field.onBlur}
          {...props}
        />
      </Field>
      {other && (
        <Chips
          label={t`Which do you mean?`}
          options={[other, field.value].map(optionFor)}
          value={!mustChoose && time}
          onChange={(chosen) =>
            field.onChange({ ...(chosen === time ? field.value : other), isMeant: true })
          }
        />
      )}
      {isRepeated && (
        <Chips
          label={t`This time came twice`}
          options={occurrences()}
          value={occurrence}
          onChange={(chosen) => field.onChange({ ...field.value, occurrence: chosen })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});

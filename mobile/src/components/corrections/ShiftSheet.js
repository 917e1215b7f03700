import { t } from '@lingui/core/macro';
import {
  DAY,
  fields,
  MINUTE,
  minutesBetween,
  problemWith,
  refuseFuture,
  refuseInput,
  toInstant,
} from '@team-attendance/rules';
import { useForm, useWatch } from 'react-hook-form';

import { formatDate, formatDuration } from '../../words/format';
import { readClockTime } from '../time/clockTime';
import ClockTimeField from '../time/ClockTimeField';
import { dateThatFits, readBreakMinutes } from '../time/typedTime';
import { FormSheet, TextField } from '../ui';
import { SiteChoiceField } from './LabelFields';
import { usualStartOn } from './punchTerms';

/** What `read` gives, or undefined while it would refuse what has been typed so far. */
const ifValid = (read) => (problemWith(read) ? undefined : read());

function termsOfEnd(start, hours) {
  const { calendar } = hours;
  if (start === undefined) return { calendar };
  const { longAt } = hours.limitsOf(start);
  return {
    calendar,
    within: { from: start + MINUTE, to: Math.max(start + DAY, longAt) },
    usual: { from: start + MINUTE, to: longAt },
    meaning(end) {
      refuseFuture(toInstant(end), Date.now());
      const date = calendar.dateOf(end);
      const duration = formatDuration(minutesBetween(start, end));
      if (date === calendar.dateOf(start)) return t`Shift of ${duration}`;
      const lastDay = formatDate(date);
      return t`Shift of ${duration}, until ${lastDay}`;
    },
  };
}

function readShift(values, hours) {
  const start = readClockTime(values.start, hours.calendar);
  const end = readClockTime(values.end, hours.calendar);
  const breakMin = readBreakMinutes(values.breakMin);
  if (breakMin >= minutesBetween(start, end)) refuseInput(t`The break is as long as the shift.`);
  return { start, end, breakMin, site: values.site };
}

/**
 * A whole shift on `date`, which `onDone(shift, reason)` gets as `{start, end, breakMin, site}`.
 * With a `saveTitle` the sheet also takes the reason, and shows `renderPreview(shift)`.
 */
export default function ShiftSheet({
  date,
  hours,
  detail,
  reason: firstReason = t`This shift was not punched`,
  catalog,
  saveTitle,
  renderPreview,
  onDone,
  onClose,
}) {
  const { calendar } = hours;
  const blank = { date, time: '' };
  const form = useForm({
    defaultValues: {
      ...{ start: { ...blank, isDateChosen: true }, end: blank },
      ...{ breakMin: '', site: { siteId: null }, reason: firstReason },
    },
  });
  const { control } = form;
  const values = useWatch({ control });
  const start = ifValid(() => readClockTime(values.start, calendar));
  const shift = ifValid(() => readShift(values, hours));

  // The end's date depends on the start, whichever is typed first.
  function followStart() {
    const { start: typed, end } = form.getValues();
    const terms = termsOfEnd(
      ifValid(() => readClockTime(typed, calendar)),
      hours,
    );
    form.setValue('end', { ...end, date: dateThatFits(end.time, terms) ?? date, isMeant: false });
  }

  return (
    <FormSheet
      {...{ form, detail, onClose }}
      title={t`Add a shift`}
      saveTitle={saveTitle ?? t`Done`}
      onSave={(entered) => onDone(readShift(entered, hours), entered.reason)}
    >
      <ClockTimeField
        {...{ control, calendar }}
        hidesDate
        autoFocus
        name="start"
        label={t({ message: 'Start', context: 'noun: when a shift starts or ends' })}
        usual={usualStartOn(date, hours)}
        onChange={followStart}
      />
      <ClockTimeField
        {...termsOfEnd(start, hours)}
        hidesDate
        control={control}
        name="end"
        label={t({ message: 'End', context: 'noun: when a shift starts or ends' })}
      />
      <TextField
        control={control}
        name="breakMin"
        rule={readBreakMinutes}
        label={t`Break, in minutes`}
        placeholder="0"
        keyboardType="number-pad"
        hint={shift?.breakMin > 0 && t`It is put in the middle of the shift.`}
      />
      <SiteChoiceField {...{ control, catalog }} likely={catalog.likelySites} />
      {Boolean(saveTitle) && (
        <>
          <TextField control={control} name="reason" label={t`Reason`} rule={fields.reason} />
          {shift && renderPreview(shift)}
        </>
      )}
    </FormSheet>
  );
}

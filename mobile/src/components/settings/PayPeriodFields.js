import { t } from '@lingui/core/macro';
import {
  addDays,
  firstWeekdayOf,
  isSamePeriodRule,
  PAY_PERIODS,
  periodOf,
} from '@team-attendance/rules';
import { useController, useWatch } from 'react-hook-form';

import { formatDate, formatOrdinal, formatPeriod } from '../../words/format';
import { payPeriodWords } from '../../words/periods';
import { Chips, DateField, Text } from '../ui';
import ChoiceField from './ChoiceField';

const CLOSING_DAYS = Array.from({ length: 28 }, (_, index) => ({
  value: index + 1,
  title: `${index + 1}`,
}));

function nameOfClosingDay(day) {
  const ordinal = formatOrdinal(day);
  return day
    ? t({ message: `The ${ordinal}`, comment: 'A day of the month: The 25th' })
    : t`End of month`;
}

/** A date for each weekday from Monday on, of which one is the `anchor` itself. */
function anchorsAround(anchor) {
  const monday = addDays(anchor, -((firstWeekdayOf({ periodAnchor: anchor }) + 6) % 7));
  return Array.from({ length: 7 }, (_, index) => addDays(monday, index));
}

export default function PayPeriodFields({ control, today, org }) {
  const { field: payPeriod } = useController({ control, name: 'payPeriod' });
  const { field: closingDay } = useController({ control, name: 'closingDay' });
  const { field: anchor } = useController({ control, name: 'periodAnchor' });
  const rule = useWatch({ control });
  const isSaved = isSamePeriodRule(rule, org);
  const dates = formatPeriod(periodOf(today, isSaved ? org : rule));

  return (
    <>
      <Chips
        label={t`How often you pay`}
        inPairs
        options={PAY_PERIODS.map((value) => ({ value, title: payPeriodWords()[value] }))}
        value={payPeriod.value}
        onChange={payPeriod.onChange}
      />
      {payPeriod.value === 'monthly' && (
        <ChoiceField
          label={t`Closing day`}
          detail={t`The last day of each pay period`}
          text={nameOfClosingDay(closingDay.value)}
          options={[{ value: 0, title: nameOfClosingDay(0) }, ...CLOSING_DAYS]}
          value={closingDay.value}
          onChange={closingDay.onChange}
        />
      )}
      {payPeriod.value === 'fortnightly' ? (
        <DateField
          label={t`First day of a pay period`}
          icon="calendar-outline"
          value={periodOf(today, rule).from}
          onChange={anchor.onChange}
        />
      ) : (
        <ChoiceField
          label={t`Weeks begin on`}
          text={formatDate(anchor.value, 'weekday')}
          options={anchorsAround(anchor.value).map((value) => ({
            value,
            title: formatDate(value, 'weekday'),
          }))}
          value={anchor.value}
          onChange={anchor.onChange}
        />
      )}
      <Text variant="detail" aria-live="polite">
        {isSaved
          ? t`This pay period: ${dates}`
          : t`Periods will run like ${dates}. Those that have been paid keep their dates.`}
      </Text>
    </>
  );
}

import {
  addDays,
  firstWeekdayOf,
  isSamePeriodRule,
  PAY_PERIODS,
  periodOf,
} from '@team-attendance/rules';
import { useController, useWatch } from 'react-hook-form';

import { formatDate, formatOrdinal, formatPeriod } from '../../words/format';
import { PAY_PERIOD_TITLES } from '../../words/periods';
import { Chips, DateField, Text } from '../ui';
import ChoiceField from './ChoiceField';

const OPTIONS = PAY_PERIODS.map((value) => ({ value, title: PAY_PERIOD_TITLES[value] }));
const END_OF_MONTH = { value: 0, title: 'End of month' };
const CLOSING_DAYS = Array.from({ length: 28 }, (_, index) => ({
  value: index + 1,
  title: `${index + 1}`,
}));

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
  const period = periodOf(today, isSaved ? org : rule);

  return (
    <>
      <Chips
        label="How often you pay"
        inPairs
        options={OPTIONS}
        value={payPeriod.value}
        onChange={payPeriod.onChange}
      />
      {payPeriod.value === 'monthly' && (
        <ChoiceField
          label="Closing day"
          detail="The last day of each pay period"
          text={closingDay.value ? `The ${formatOrdinal(closingDay.value)}` : END_OF_MONTH.title}
          options={[END_OF_MONTH, ...CLOSING_DAYS]}
          value={closingDay.value}
          onChange={closingDay.onChange}
        />
      )}
      {payPeriod.value === 'fortnightly' ? (
        <DateField
          label="First day of a pay period"
          icon="calendar-outline"
          value={periodOf(today, rule).from}
          onChange={anchor.onChange}
        />
      ) : (
        <ChoiceField
          label="Weeks begin on"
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
          ? `This pay period: ${formatPeriod(period)}`
          : `Periods will run like ${formatPeriod(period)}. Those that have been paid keep their dates.`}
      </Text>
    </>
  );
}

import { t } from '@lingui/core/macro';
import { fields } from '@team-attendance/rules';
import { useWatch } from 'react-hook-form';

import { Chips, Row, Text, TextField } from '../ui';
import {
  describeHours,
  hoursTypedIn,
  keyOfHours,
  othersMeantBy,
  standardHoursValues,
} from './standardHours';

const times = () => [
  { name: 'stdStart', label: t`Start time` },
  { name: 'stdEnd', label: t`End time` },
];

export default function StandardHoursFields({ form: { control, setValue } }) {
  const [stdStart, stdEnd, meantHours] = useWatch({
    control,
    name: ['stdStart', 'stdEnd', 'meantHours'],
  });
  const hours = hoursTypedIn({ stdStart, stdEnd });
  const others = hours ? othersMeantBy({ stdStart, stdEnd }) : [];
  const choices = [...others, hours];

  function choose(value) {
    const chosen = choices.find((each) => keyOfHours(each) === value);
    for (const [name, typed] of Object.entries(standardHoursValues(chosen))) {
      setValue(name, typed, { shouldDirty: true });
    }
  }

  return (
    <>
      <Row>
        {times().map((field) => (
          <TextField
            key={field.name}
            grow
            control={control}
            rule={fields.standardTime}
            keyboardType="numbers-and-punctuation"
            {...field}
          />
        ))}
      </Row>
      {others.length > 0 && (
        <Chips
          label={t`Which do you mean?`}
          options={choices.map((each) => ({
            value: keyOfHours(each),
            title: describeHours(each),
          }))}
          value={keyOfHours(hours) === meantHours && meantHours}
          onChange={choose}
        />
      )}
      {hours && others.length === 0 && (
        <Text variant="detail" aria-live="polite">
          {describeHours(hours)}
        </Text>
      )}
    </>
  );
}

import { t } from '@lingui/core/macro';
import { fields, likelierStandardHours } from '@team-attendance/rules';
import { useWatch } from 'react-hook-form';

import { Chips, Row, Text, TextField } from '../ui';
import { describeHours, hoursTypedIn, keyOfHours, standardHoursValues } from './standardHours';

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
  const likelier = hours && likelierStandardHours(hours);

  function choose(value) {
    const chosen = value === keyOfHours(hours) ? hours : likelier;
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
      {likelier && (
        <Chips
          label={t`Which do you mean?`}
          options={[likelier, hours].map((each) => ({
            value: keyOfHours(each),
            title: describeHours(each),
          }))}
          value={meantHours}
          onChange={choose}
        />
      )}
      {hours && !likelier && (
        <Text variant="detail" aria-live="polite">
          {describeHours(hours)}
        </Text>
      )}
    </>
  );
}

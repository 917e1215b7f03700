import { fields } from '@team-attendance/rules';
import { useWatch } from 'react-hook-form';

import { Row, Text, TextField } from '../ui';
import { describeTypedHours } from './standardHours';

const TIMES = [
  { name: 'stdStart', label: 'Start time' },
  { name: 'stdEnd', label: 'End time' },
];

export default function StandardHoursFields({ control }) {
  const [stdStart, stdEnd] = useWatch({ control, name: ['stdStart', 'stdEnd'] });
  const meaning = describeTypedHours({ stdStart, stdEnd });
  return (
    <>
      <Row>
        {TIMES.map((field) => (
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
      {meaning && (
        <Text variant="detail" aria-live="polite">
          {meaning}
        </Text>
      )}
    </>
  );
}

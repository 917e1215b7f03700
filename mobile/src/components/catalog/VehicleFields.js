import { fields } from '@team-attendance/rules';

import { TextField } from '../ui';

export default function VehicleFields({ form }) {
  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label="Vehicle name"
        rule={fields.vehicleName}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('plate')}
      />
      <TextField
        control={form.control}
        name="plate"
        label="Plate"
        autoCapitalize="characters"
        autoCorrect={false}
        placeholder="Optional"
        rule={fields.plate}
      />
    </>
  );
}

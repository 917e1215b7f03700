import { VEHICLE_FIELDS } from '@team-attendance/rules';

import { TextField } from '../ui';

export default function VehicleFields({ form }) {
  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label="Vehicle name"
        rule={VEHICLE_FIELDS.name.read}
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
        rule={VEHICLE_FIELDS.plate.read}
      />
    </>
  );
}

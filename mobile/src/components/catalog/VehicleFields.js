import { t } from '@lingui/core/macro';
import { VEHICLE_FIELDS } from '@team-attendance/rules';

import { TextField } from '../ui';

export default function VehicleFields({ form }) {
  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label={t`Vehicle name`}
        rule={VEHICLE_FIELDS.name.read}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('plate')}
      />
      <TextField
        control={form.control}
        name="plate"
        label={t`Plate`}
        autoCapitalize="characters"
        autoCorrect={false}
        placeholder={t`Optional`}
        rule={VEHICLE_FIELDS.plate.read}
      />
    </>
  );
}

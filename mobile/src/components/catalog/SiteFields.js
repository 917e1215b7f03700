import { fields } from '@team-attendance/rules';

import { TextField } from '../ui';

export default function SiteFields({ form }) {
  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label="Site name"
        rule={fields.siteName}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('address')}
      />
      <TextField
        control={form.control}
        name="address"
        label="Address"
        placeholder="Optional"
        rule={fields.address}
      />
    </>
  );
}

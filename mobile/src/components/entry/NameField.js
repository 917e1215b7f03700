import { t } from '@lingui/core/macro';
import { fields } from '@team-attendance/rules';

import { TextField } from '../ui';

export default function NameField(props) {
  return (
    <TextField
      name="displayName"
      label={t`Your name`}
      icon="person-outline"
      rule={fields.displayName}
      autoComplete="name"
      autoCapitalize="words"
      {...props}
    />
  );
}

import { t } from '@lingui/core/macro';
import { fields } from '@team-attendance/rules';

import { TextField } from '../ui/basics';

export default function EmailField(props) {
  return (
    <TextField
      name="email"
      label={t`E-mail`}
      icon="mail-outline"
      rule={fields.email}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      {...props}
    />
  );
}

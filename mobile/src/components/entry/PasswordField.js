import { t } from '@lingui/core/macro';
import { fields, refuseInput } from '@team-attendance/rules';

import { TextField } from '../ui/basics';

// Spaces count in a password.
const anyPassword = (typed) => typed || refuseInput(t`Enter your password.`);

const KNOWN = { rule: anyPassword, autoComplete: 'current-password' };
const NEW = { rule: fields.password, autoComplete: 'new-password' };

export default function PasswordField({ isNew, ...props }) {
  return (
    <TextField
      name="password"
      label={t`Password`}
      icon="lock-closed-outline"
      secret
      hint={isNew ? t`At least 8 characters.` : undefined}
      {...(isNew ? NEW : KNOWN)}
      {...props}
    />
  );
}

import { fields, refuseInput } from '@team-attendance/rules';

import { TextField } from '../ui/basics';

// Spaces count in a password.
const anyPassword = (typed) => typed || refuseInput('Enter your password.');

const KNOWN = { rule: anyPassword, autoComplete: 'current-password' };
const NEW = { rule: fields.password, autoComplete: 'new-password', hint: 'At least 8 characters.' };

export default function PasswordField({ isNew, ...props }) {
  return (
    <TextField
      name="password"
      label="Password"
      icon="lock-closed-outline"
      secret
      {...(isNew ? NEW : KNOWN)}
      {...props}
    />
  );
}

import { fields, lineField } from '@team-attendance/rules';

import { TextField } from '../ui/basics';

const KNOWN = { rule: lineField('your password'), autoComplete: 'current-password' };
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

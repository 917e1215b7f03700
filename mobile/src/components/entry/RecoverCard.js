import { t } from '@lingui/core/macro';
import { cleanCode, refuseInput, SIGN_IN_CODE_LENGTH } from '@team-attendance/rules';
import { useForm } from 'react-hook-form';

import { Banner, Button, Card, Text, TextField, useSubmit } from '../ui/basics';
import PasswordField from './PasswordField';

function signInCodeIn(typed) {
  const code = cleanCode(typed, SIGN_IN_CODE_LENGTH);
  if (code.length === SIGN_IN_CODE_LENGTH) return code;
  return refuseInput(t`A sign-in code has ${SIGN_IN_CODE_LENGTH} letters and digits.`);
}

export default function RecoverCard({ code, onPaste, onRecover, onBack }) {
  const form = useForm({ defaultValues: { code, password: '' } });
  const { submit, busy, error } = useSubmit(form, (values) =>
    onRecover({ ...values, code: signInCodeIn(values.code) }),
  );
  return (
    <Card
      title={t`Get back in`}
      detail={t`Ask an admin of your team for a sign-in code. They find it under Members.`}
    >
      <TextField
        control={form.control}
        name="code"
        label={t`Sign-in code`}
        icon="key-outline"
        rule={signInCodeIn}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="next"
        onChange={({ nativeEvent }) => onPaste(nativeEvent.text)}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        isNew
        control={form.control}
        label={t`New password`}
        onSubmitEditing={submit}
      />
      <Banner tone="red" text={error} />
      <Button title={t`Set password`} busy={busy} onPress={submit} />
      <Text
        variant="detail"
        centered
      >{t`An owner gets a new password from whoever runs the server. If you never joined a team, nothing is lost: sign up again with another address.`}</Text>
      <Button variant="secondary" title={t`Back to sign in`} disabled={busy} onPress={onBack} />
    </Card>
  );
}

import { fields, groupCode, lineField } from '@team-attendance/rules';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import EntryPage from '../../components/entry/EntryPage';
import { Banner, Button, Card, Text, TextField, useSubmit } from '../../components/ui';
import { useInviteLink } from '../../store/session/InviteLinkContext';
import { useSession } from '../../store/session/SessionContext';

const SIGN_IN = {
  action: 'Sign in',
  title: 'Welcome back',
  detail: 'Sign in once, and clock in with or without signal.',
  invitation: 'Already have an account?',
  password: { rule: lineField('your password'), autoComplete: 'current-password' },
};
const SIGN_UP = {
  action: 'Sign up',
  title: 'Create your account',
  detail: 'Next you join your crew, or start a team.',
  invitation: 'New here?',
  password: { rule: fields.password, autoComplete: 'new-password', hint: 'At least 8 characters.' },
};

export default function SignInScreen() {
  const { signIn, signUp, signInExpired } = useSession();
  const { code } = useInviteLink();
  const [chosenMode, setChosenMode] = useState(null);
  const mode = chosenMode ?? (code && !signInExpired ? SIGN_UP : SIGN_IN);
  const otherMode = mode === SIGN_IN ? SIGN_UP : SIGN_IN;
  const form = useForm({ defaultValues: { email: '', password: '' } });

  const { submit, busy, error } = useSubmit(form, mode === SIGN_IN ? signIn : signUp);

  function switchMode() {
    form.clearErrors();
    setChosenMode(otherMode);
  }

  return (
    <EntryPage icon="time" title="Team Attendance" detail="Every minute, on every site">
      <Card title={mode.title} detail={mode.detail}>
        {signInExpired && (
          <Banner
            tone="amber"
            title="Your sign-in has expired"
            text="Sign in again. Anything not yet sent is safe on this device."
          />
        )}
        {code !== '' && (
          <Banner icon="ticket" text={`Invite ${groupCode(code)} is ready for you.`} />
        )}
        <TextField
          control={form.control}
          name="email"
          label="E-mail"
          icon="mail-outline"
          rule={fields.email}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <TextField
          control={form.control}
          name="password"
          label="Password"
          icon="lock-closed-outline"
          secret
          enterKeyHint="go"
          onSubmitEditing={submit}
          {...mode.password}
        />
        <Banner tone="red" text={error} />
        <Button title={mode.action} busy={busy} onPress={submit} />
        <Text variant="detail" centered>
          {otherMode.invitation}
        </Text>
        <Button variant="secondary" title={otherMode.action} disabled={busy} onPress={switchMode} />
      </Card>
    </EntryPage>
  );
}

import { t } from '@lingui/core/macro';
import { fields } from '@team-attendance/rules';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import EmailField from '../../components/entry/EmailField';
import InviteNotice from '../../components/entry/InviteNotice';
import PasswordField from '../../components/entry/PasswordField';
import PrivacyLink from '../../components/entry/PrivacyLink';
import { Banner, Button, Card, Text, useSubmit } from '../../components/ui/basics';
import { hasStorageApart } from '../../platform/homeScreen';
import { useInvitePreview } from '../../store/online/useInvitePreview';
import { useOpenedLink } from '../../store/session/OpenedLinkContext';
import { useSession } from '../../store/session/SessionContext';

const wordsFor = (isNew) =>
  isNew
    ? {
        action: t`Sign up`,
        title: t`Create your account`,
        detail: t`Your team comes next.`,
        invitation: t`New here?`,
      }
    : {
        action: t`Sign in`,
        title: t`Welcome back`,
        detail: t`Sign in once, and clock in with or without signal.`,
        invitation: t`Already have an account?`,
      };

export default function CredentialsCard({ onForgot }) {
  const { server, signIn, signUp, signInExpired } = useSession();
  const { code } = useOpenedLink();
  const preview = useInvitePreview(code);
  const [saysIsNew, setIsNew] = useState(null);
  const isNew = saysIsNew ?? (Boolean(code) && !signInExpired);
  const [mode, otherMode] = [wordsFor(isNew), wordsFor(!isNew)];
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const { submit, busy, error } = useSubmit(form, isNew ? signUp : signIn);

  function switchMode() {
    form.clearErrors();
    setIsNew(!isNew);
  }

  return (
    <Card title={mode.title} detail={mode.detail}>
      {signInExpired && (
        <Banner
          tone="amber"
          title={t`Your sign-in has expired`}
          text={t`Sign in again. Anything not yet sent is safe on this device.`}
        />
      )}
      {hasStorageApart && !signInExpired && !isNew && (
        <Banner
          title={t`Coming from your browser?`}
          text={t`Sign in once more here. If punches are still pending in the browser, open the app there with a signal to send them.`}
        />
      )}
      <InviteNotice code={code} preview={preview} />
      <EmailField
        control={form.control}
        rule={isNew ? fields.email : fields.accountEmail}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        isNew={isNew}
        control={form.control}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Banner tone="red" text={error} />
      <Button title={mode.action} busy={busy} onPress={submit} />
      {isNew ? (
        <PrivacyLink address={server.address} />
      ) : (
        <Button variant="quiet" title={t`Forgot password?`} disabled={busy} onPress={onForgot} />
      )}
      <Text variant="detail" centered>
        {otherMode.invitation}
      </Text>
      <Button variant="secondary" title={otherMode.action} disabled={busy} onPress={switchMode} />
    </Card>
  );
}

import { t } from '@lingui/core/macro';
import { useRef } from 'react';

import { newId } from '../../platform/ids';
import PasswordField from '../entry/PasswordField';
import { Banner, Button, Card, toast, useSubmit } from '../ui';

export default function PasswordCard({ form, onSave, children }) {
  // Kept until it succeeds, so that a try whose reply was lost can be made again.
  const changeId = useRef(null);
  const { submit, busy, error } = useSubmit(form, async (values) => {
    changeId.current ??= newId();
    await onSave({ ...values, id: changeId.current });
    changeId.current = null;
    form.reset();
    toast(t`Password changed. Other devices are signed out.`);
  });
  return (
    <Card title={t`Password`} icon="lock-closed">
      {children}
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t`Current password`}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t`New password`}
        hint={t`At least 8 characters. Changing it signs out your other devices.`}
        onSubmitEditing={submit}
      />
      <Banner tone="red" text={error} />
      <Button title={t`Change password`} busy={busy} onPress={submit} />
    </Card>
  );
}

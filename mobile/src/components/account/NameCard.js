import { t } from '@lingui/core/macro';

import NameField from '../entry/NameField';
import { Banner, Button, Card, toast, useSubmit } from '../ui';

export default function NameCard({ form, onSave }) {
  const { submit, busy, error } = useSubmit(form, async (values) => {
    const { displayName } = await onSave(values);
    form.reset({ displayName }, { keepDirtyValues: false });
    toast(t`Name saved`);
  });
  return (
    <Card title={t`Name`} icon="person">
      <NameField control={form.control} onSubmitEditing={submit} />
      <Banner tone="red" text={error} />
      <Button title={t`Save name`} busy={busy} onPress={submit} />
    </Card>
  );
}

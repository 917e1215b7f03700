import { t } from '@lingui/core/macro';
import { fields } from '@team-attendance/rules';

import { Banner, Button, Card, TextField, useSubmit } from '../ui';
import NameField from './NameField';

export default function CreateCard({ form, onCreate }) {
  const { submit, busy, error } = useSubmit(form, onCreate);
  return (
    <Card title={t`Start a new team`} detail={t`You will be its owner, and invite the others.`}>
      <TextField
        control={form.control}
        name="name"
        label={t`Team name`}
        icon="business-outline"
        rule={fields.teamName}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('displayName')}
      />
      <NameField
        control={form.control}
        hint={t`As it should appear on timesheets.`}
        onSubmitEditing={submit}
      />
      <Banner tone="red" text={error} />
      <Button title={t`Create team`} busy={busy} onPress={submit} />
    </Card>
  );
}

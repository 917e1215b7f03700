import { fields } from '@team-attendance/rules';

import { Banner, Button, Card, TextField, useSubmit } from '../ui';
import NameField from './NameField';

export default function CreateCard({ form, onCreate }) {
  const { submit, busy, error } = useSubmit(form, onCreate);
  return (
    <Card title="Start a new team" detail="You will be its owner, and invite the others.">
      <TextField
        control={form.control}
        name="name"
        label="Team name"
        icon="business-outline"
        rule={fields.teamName}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('displayName')}
      />
      <NameField
        control={form.control}
        hint="As it should appear on timesheets."
        onSubmitEditing={submit}
      />
      <Banner tone="red" text={error} />
      <Button title="Create team" busy={busy} onPress={submit} />
    </Card>
  );
}

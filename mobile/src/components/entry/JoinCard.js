import { Banner, Button, Card, useSubmit } from '../ui';
import CodeField from './CodeField';
import NameField from './NameField';

export default function JoinCard({ form, onJoin }) {
  const { submit, busy, error } = useSubmit(form, onJoin);
  return (
    <Card title="Join your crew" detail="Ask your foreman for the invite code.">
      <CodeField control={form.control} onFilled={() => form.setFocus('displayName')} />
      <NameField
        control={form.control}
        hint="As it should appear on timesheets."
        onSubmitEditing={submit}
      />
      <Banner tone="red" text={error} />
      <Button title="Join team" busy={busy} onPress={submit} />
    </Card>
  );
}

import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';

import { Banner, Button, Card, useSubmit } from '../ui';
import CodeField from './CodeField';
import InviteNotice from './InviteNotice';
import NameField from './NameField';

/** `linkCode` is the code that came by link, and `preview` the query about the code in the form. */
export default function JoinCard({ form, onJoin, onPaste, linkCode, preview }) {
  const { submit, busy, error } = useSubmit(form, onJoin);
  const code = useWatch({ control: form.control, name: 'code' });
  const isFromLink = code === linkCode;
  const memberName = preview.data?.memberName;
  const refusal = form.formState.errors.root?.type ?? (isFromLink && preview.error?.code);

  function onType(typed) {
    form.clearErrors(['root', 'code']);
    onPaste(typed);
  }

  return (
    <Card title={t`Join your crew`} detail={t`Ask your foreman for the invite code.`}>
      {(isFromLink || Boolean(memberName)) && <InviteNotice code={code} preview={preview} />}
      <CodeField
        control={form.control}
        isRefused={refusal === 'not_found' || refusal === 'expired'}
        onType={onType}
        onFilled={() => form.setFocus('displayName')}
      />
      {!memberName && (
        <NameField
          control={form.control}
          hint={t`As it should appear on timesheets.`}
          onChange={() => form.clearErrors('displayName')}
          onSubmitEditing={submit}
        />
      )}
      <Banner tone="red" text={error} />
      <Button
        title={memberName ? t`Join as ${memberName}` : t`Join team`}
        busy={busy}
        onPress={submit}
      />
    </Card>
  );
}

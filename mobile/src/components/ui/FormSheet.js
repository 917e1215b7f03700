import { t } from '@lingui/core/macro';

import Banner from './Banner';
import Button from './Button';
import Sheet from './Sheet';
import { useSubmit } from './useSubmit';

/** A sheet for a react-hook-form `form`. It closes once `onSave(values)` has succeeded, unless that gives false. */
export default function FormSheet({
  form,
  saveTitle = t`Save`,
  danger,
  onSave,
  onClose,
  ...props
}) {
  const { submit, busy, error } = useSubmit(form, async (values) => {
    if ((await onSave(values)) !== false) onClose();
  });
  return (
    <Sheet
      dirty={form.formState.isDirty}
      onClose={onClose}
      header={<Banner tone="red" text={error} />}
      footer={
        <Button
          grow
          variant={danger ? 'danger' : 'primary'}
          title={saveTitle}
          busy={busy}
          onPress={submit}
        />
      }
      {...props}
    />
  );
}

import Banner from './Banner';
import Button from './Button';
import Sheet from './Sheet';
import { useSubmit } from './useSubmit';

/** A sheet for a react-hook-form `form`. It closes once `onSave(values)` has succeeded. */
export default function FormSheet({ form, saveTitle = 'Save', onSave, onClose, ...props }) {
  const { submit, busy, error } = useSubmit(form, async (values) => {
    await onSave(values);
    onClose();
  });
  return (
    <Sheet
      dirty={form.formState.isDirty}
      onClose={onClose}
      header={<Banner tone="red" text={error} />}
      footer={<Button grow title={saveTitle} busy={busy} onPress={submit} />}
      {...props}
    />
  );
}

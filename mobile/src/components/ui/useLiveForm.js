import { useForm } from 'react-hook-form';

/** A form over saved `values`. It follows a change made elsewhere, except in the fields typed in here. */
export function useLiveForm(values) {
  const form = useForm({ values, resetOptions: { keepDirtyValues: true, keepErrors: true } });
  // react-hook-form tracks which fields were typed in only once something has read this.
  void form.formState.dirtyFields;
  return form;
}

import { useEffect, useRef } from 'react';

import { explainFailure } from '../../platform/failures';

/**
 * Runs `save(values)` for a valid react-hook-form `form`, once however often it is tapped.
 * A failure keeps the values, and its message becomes `error` until one of them is changed.
 */
export function useSubmit(form, save) {
  const running = useRef(false);
  const { isSubmitting, errors } = form.formState;

  useEffect(() => {
    const edits = form.watch((_, { type }) => {
      if (type === 'change' && form.formState.errors.root) form.clearErrors('root');
    });
    return edits.unsubscribe;
  }, [form]);

  async function submit() {
    if (running.current) return;
    running.current = true;
    await form.handleSubmit(async (values) => {
      try {
        await save(values);
      } catch (error) {
        form.setError('root', { type: error.code, message: explainFailure(error, 'form') });
      }
    })();
    running.current = false;
  }

  return { submit, busy: isSubmitting, error: errors.root?.message };
}

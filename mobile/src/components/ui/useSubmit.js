import { useRef } from 'react';

import { explainFailure } from '../../platform/failures';

/**
 * Runs `save(values)` for a valid react-hook-form `form`, once however often it is tapped.
 * A failure keeps the values, and its message becomes `error`.
 */
export function useSubmit(form, save) {
  const running = useRef(false);
  const { isSubmitting, errors } = form.formState;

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

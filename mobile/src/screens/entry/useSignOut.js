import { t } from '@lingui/core/macro';

import { clearFeedback, confirm } from '../../components/ui';
import { useSession } from '../../store/session/SessionContext';
import { countsOfUnsent } from '../../words/outbox';

function questionAbout({ email }, entries) {
  const needsSignal = t`You will need a connection to sign in again.`;
  if (entries.length === 0) return { text: needsSignal, confirmTitle: t`Sign out` };
  const unsent = countsOfUnsent(entries).join(', ');
  return {
    text: [
      t`Not yet sent: ${unsent}. Nothing is lost, but your team will only get it when ${email} signs in here again.`,
      needsSignal,
    ].join(' '),
    confirmTitle: t`Sign out anyway`,
    cancelTitle: t`Stay signed in`,
    danger: true,
  };
}

/** Returns `signOut({title, reason}?)`, which asks first, and resolves with whether it signed out. */
export function useSignOut() {
  const { user, engine, signOut } = useSession();
  return async ({ title = t`Sign out?`, reason } = {}) => {
    const question = questionAbout(user, engine.getState().entries);
    const text = reason ? `${reason} ${question.text}` : question.text;
    if (!(await confirm({ ...question, title, text }))) return false;
    clearFeedback();
    await signOut();
    return true;
  };
}

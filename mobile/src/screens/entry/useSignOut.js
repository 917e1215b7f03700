import { clearFeedback, confirm } from '../../components/ui';
import { useSession } from '../../store/session/SessionContext';
import { countsOfUnsent } from '../../words/outbox';

const NEEDS_SIGNAL = 'You will need a connection to sign in again.';

function questionAbout({ email }, entries) {
  if (entries.length === 0) return { text: NEEDS_SIGNAL, confirmTitle: 'Sign out' };
  return {
    text: `Not yet sent: ${countsOfUnsent(entries).join(', ')}. Nothing is lost, but your team will only get it when ${email} signs in here again. ${NEEDS_SIGNAL}`,
    confirmTitle: 'Sign out anyway',
    cancelTitle: 'Stay signed in',
    danger: true,
  };
}

/** Returns `signOut({title, reason}?)`, which asks first, and resolves with whether it signed out. */
export function useSignOut() {
  const { user, engine, signOut } = useSession();
  return async ({ title = 'Sign out?', reason } = {}) => {
    const question = questionAbout(user, engine.getState().entries);
    const text = reason ? `${reason} ${question.text}` : question.text;
    if (!(await confirm({ ...question, title, text }))) return false;
    clearFeedback();
    await signOut();
    return true;
  };
}

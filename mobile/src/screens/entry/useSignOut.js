import { clearFeedback, confirm } from '../../components/ui';
import { useEngineState } from '../../store/offline/useEngineState';
import { useSession } from '../../store/session/SessionContext';
import { formatCount } from '../../words/format';

/** Signs out after asking, since signing in again needs a signal. */
export function useSignOut() {
  const { user, signOut } = useSession();
  const unsent = useEngineState((state) => state.entries.length);
  const question =
    unsent === 0
      ? { text: 'You will need a connection to sign in again.', confirmTitle: 'Sign out' }
      : {
          text: `${formatCount(unsent, 'entry has', 'entries have')} not been sent. Nothing is lost, but your team will only get it when ${user.email} signs in here again.`,
          confirmTitle: 'Sign out anyway',
          cancelTitle: 'Stay signed in',
          danger: true,
        };
  return async () => {
    if (!(await confirm({ title: 'Sign out?', ...question }))) return;
    clearFeedback();
    await signOut();
  };
}

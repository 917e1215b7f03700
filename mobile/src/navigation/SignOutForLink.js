import { useEffect, useEffectEvent } from 'react';

import { explainFailure, toast } from '../components/ui';
import { useSignOut } from '../screens/entry/useSignOut';
import { useOpenedLink } from '../store/session/OpenedLinkContext';
import { useSession } from '../store/session/SessionContext';
import { hostOf } from '../words/links';

/** Answers a link that only someone signed out can use: a sign-in code, or any link to another server. */
export default function SignOutForLink() {
  const { user } = useSession();
  const { otherServer, signInCode, forget } = useOpenedLink();
  const signOut = useSignOut();

  const ask = useEffectEvent(async () => {
    const use = otherServer
      ? `is for another server, ${hostOf(otherServer)}`
      : 'sets a new password';
    const reason = `It ${use}, and you are signed in as ${user.email}.`;
    if (!(await signOut({ title: 'Sign out to use this link?', reason }))) forget();
  });
  useEffect(() => {
    if (otherServer || signInCode) ask().catch((error) => toast(explainFailure(error), 'red'));
  }, [otherServer, signInCode]);

  return null;
}

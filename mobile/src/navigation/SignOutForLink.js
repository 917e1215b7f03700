import { t } from '@lingui/core/macro';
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
    const [host, { email }] = [otherServer && hostOf(otherServer), user];
    const reason = host
      ? t`It is for another server, ${host}, and you are signed in as ${email}.`
      : t`It sets a new password, and you are signed in as ${email}.`;
    if (!(await signOut({ title: t`Sign out to use this link?`, reason }))) forget();
  });
  useEffect(() => {
    if (otherServer || signInCode) ask().catch((error) => toast(explainFailure(error), 'red'));
  }, [otherServer, signInCode]);

  return null;
}

import { t } from '@lingui/core/macro';

import { Button, useAction } from '../../components/ui/basics';
import { mayHaveTheApp, openTheApp } from '../../platform/otherApps';
import { useOpenedLink } from '../../store/session/OpenedLinkContext';
import { useSession } from '../../store/session/SessionContext';
import { appLinkOf } from '../../words/links';

/** Hands the opened link to the phone app. An app for any server cannot claim each server's links itself. */
export default function OpenInApp() {
  const { address } = useSession().server;
  const { code, signInCode } = useOpenedLink();
  const link = code ? { kind: 'join', code } : { kind: 'recover', code: signInCode };
  const opening = useAction(() => openTheApp(appLinkOf({ ...link, address })));
  if (!link.code || !mayHaveTheApp()) return null;
  return (
    <Button
      variant="onDark"
      icon="phone-portrait-outline"
      title={t`Open in the app`}
      {...opening}
    />
  );
}

import { t } from '@lingui/core/macro';
import { groupCode } from '@team-attendance/rules';
import { useState } from 'react';

import EntryPage from '../../components/entry/EntryPage';
import LanguageChips from '../../components/entry/LanguageChips';
import RecoverCard from '../../components/entry/RecoverCard';
import { Button, confirm } from '../../components/ui/basics';
import { newId } from '../../platform/ids';
import { canChooseServer } from '../../platform/serverAddress';
import { useOpenedLink } from '../../store/session/OpenedLinkContext';
import { useSession } from '../../store/session/SessionContext';
import { hostOf } from '../../words/links';
import CredentialsCard from './CredentialsCard';
import OpenInApp from './OpenInApp';
import ServerCard from './ServerCard';

function cardFor(link, server, chosen) {
  if (!server.address || link.otherServer || chosen === 'server') return 'server';
  return link.signInCode ? 'recover' : chosen;
}

/** `onUse()` is called when any of its controls gets the focus. */
export default function SignInScreen({ onUse }) {
  const { server, recover } = useSession();
  const link = useOpenedLink();
  const [chosen, setChosen] = useState('credentials');
  // A code works once. With this id, a try whose reply was lost can be made again.
  const [recoveryId] = useState(newId);
  const host = server.address && hostOf(server.address);
  const card = cardFor(link, server, chosen);

  function leaveRecovery() {
    if (link.signInCode) link.forget();
    setChosen('credentials');
  }

  async function getBackIn(values) {
    const email = await recover({ ...values, id: recoveryId }, leaveRecovery);
    confirm({
      title: t`You are back in`,
      text: t`Your e-mail address is ${email}. Next time, sign in with it and your new password.`,
      confirmTitle: t`OK`,
      cancelTitle: null,
    });
  }

  return (
    <EntryPage
      icon="time"
      title="Team Attendance"
      detail={t`Every minute, on every site`}
      onFocus={onUse}
    >
      <LanguageChips onDark hideLabel />
      <OpenInApp />
      {card === 'server' && (
        <ServerCard key={link.otherServer} onClose={() => setChosen('credentials')} />
      )}
      {card === 'credentials' && <CredentialsCard onForgot={() => setChosen('recover')} />}
      {card === 'recover' && (
        <RecoverCard
          key={link.signInCode}
          code={groupCode(link.signInCode)}
          onPaste={link.noticePasted}
          onRecover={getBackIn}
          onBack={leaveRecovery}
        />
      )}
      {canChooseServer && card !== 'server' && (
        <Button
          variant="onDark"
          icon="globe-outline"
          title={t`Server: ${host}`}
          onPress={() => setChosen('server')}
        />
      )}
    </EntryPage>
  );
}

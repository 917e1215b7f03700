import { t } from '@lingui/core/macro';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';

import { Banner, Button, Card, confirm, TextField, useSubmit } from '../../components/ui/basics';
import { chooseServer } from '../../store/session/chooseServer';
import { useOpenedLink } from '../../store/session/OpenedLinkContext';
import { useSession } from '../../store/session/SessionContext';
import { hostOf, linkIn, serverAddressIn } from '../../words/links';

const confirmNewServer = (host) =>
  confirm({
    title: t`Use ${host}?`,
    text: t`This phone has not used that server before. Your password and your hours will go there, so go on only if it is your team’s.`,
    confirmTitle: t`Use this server`,
  });

/** Takes the server from a pasted invite or a typed address. An opened link goes straight to the question. */
export default function ServerCard({ onClose }) {
  const { server } = useSession();
  const host = server.address && hostOf(server.address);
  const link = useOpenedLink();
  const form = useForm({ defaultValues: { typed: link.otherServer ?? '' } });

  function close() {
    if (link.otherServer) link.forget();
    onClose();
  }

  const { submit, busy, error } = useSubmit(form, async ({ typed }) => {
    const address = serverAddressIn(typed);
    if (!(await chooseServer(address, () => confirmNewServer(hostOf(address))))) return close();
    if (linkIn(typed)) link.keep(linkIn(typed));
    else if (link.otherServer && link.otherServer !== address) link.forget();
    return onClose();
  });

  const askAboutLink = useEffectEvent(() => link.otherServer && submit());
  useEffect(() => void askAboutLink(), []);

  return (
    <Card title={t`Find your team’s server`} detail={t`Your invite says where it is.`}>
      <TextField
        control={form.control}
        name="typed"
        label={t`Invite or server address`}
        hint={t`Paste the whole invite, or type the address.`}
        icon="globe-outline"
        rule={serverAddressIn}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Banner tone="red" text={error} />
      <Button title={t`Continue`} busy={busy} onPress={submit} />
      {server.address && (
        <Button variant="secondary" title={t`Stay with ${host}`} disabled={busy} onPress={close} />
      )}
    </Card>
  );
}

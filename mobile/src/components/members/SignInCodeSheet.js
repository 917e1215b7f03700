import { t } from '@lingui/core/macro';

import { formatDateTime } from '../../words/format';
import { signInCodeMessage } from '../../words/invites';
import InviteTicket from '../invites/InviteTicket';
import ShareButtons from '../invites/ShareButtons';
import { Banner, Sheet } from '../ui';

/** `given` is `{code, expiresAt, link}`, for the member called `name`. */
export default function SignInCodeSheet({ given, name, calendar, onClose }) {
  return (
    <Sheet
      title={t`Sign-in code`}
      detail={t`For ${name}`}
      icon="key-outline"
      onClose={onClose}
      footer={
        <ShareButtons
          copied={t`Code copied. Paste it into a message.`}
          message={signInCodeMessage(given, calendar)}
        />
      }
    >
      <InviteTicket
        code={given.code}
        link={given.link}
        qrLabel={t`QR code of the sign-in link`}
        validUntil={formatDateTime(given.expiresAt, calendar)}
      />
      <Banner
        text={t`They scan it, or type it under “Forgot password?”, and choose a new password. It works once and is not shown again. Give it to nobody else.`}
      />
    </Sheet>
  );
}

import { t } from '@lingui/core/macro';

import { Button, ListRow, Sheet } from '../ui';

/** Asks before time is given up for good. `flags` are as for FlagsCard; `accept` is Button's props. */
export default function UnpaidSheet({ detail, flags, accept, onClose }) {
  return (
    <Sheet
      icon="warning-outline"
      title={t`Mend it first?`}
      detail={detail}
      footer={<Button grow variant="caution" title={t`Accept as it is`} {...accept} />}
      onClose={onClose}
    >
      {flags.flatMap(({ flag, title, detail: words, mend }) => [
        <ListRow key={flag} flat title={title} detail={words} />,
        mend && <Button key={`mend ${flag}`} {...mend} />,
      ])}
    </Sheet>
  );
}

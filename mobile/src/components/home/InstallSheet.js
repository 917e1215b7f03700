import { t } from '@lingui/core/macro';

import { Banner, Button, ListRow, Sheet } from '../ui';

/** An iPhone's two steps. Its icon will not have what is unsent here, so they wait until nothing is. */
export default function InstallSheet({ hasUnsent, onShowUnsent, onDone, onClose }) {
  return (
    <Sheet
      icon="phone-portrait-outline"
      title={t`Add to your home screen`}
      onClose={onClose}
      footer={
        hasUnsent ? (
          <Button grow title={t`See what is waiting`} onPress={onShowUnsent} />
        ) : (
          <Button grow title={t`Done`} onPress={onDone} />
        )
      }
    >
      {hasUnsent ? (
        <Banner
          tone="amber"
          icon="cloud-upload-outline"
          title={t`Send what is waiting first`}
          text={t`The icon cannot see punches that are saved here. Keep using this page until Home says “All sent”.`}
        />
      ) : (
        <>
          <ListRow
            flat
            icon="share-outline"
            title={t`1. Tap Share`}
            detail={t`It is in the browser’s bar, or under ⋯`}
          />
          <ListRow flat icon="add-circle-outline" title={t`2. Tap Add to Home Screen`} />
          <Banner
            text={t`Open the new icon with a signal, and sign in once more. From then on, punch only there.`}
          />
        </>
      )}
    </Sheet>
  );
}

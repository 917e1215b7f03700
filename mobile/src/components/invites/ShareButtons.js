import { t } from '@lingui/core/macro';

import { copyText } from '../../platform/clipboard';
import { shareText } from '../../platform/shareText';
import { Button, toast, useAction } from '../ui';

/** A sheet's footer that hands over `message`. `copied` is what to say once it is copied. */
export default function ShareButtons({ message, copied }) {
  async function copy() {
    if (await copyText(message)) toast(copied);
    else toast(t`Could not copy. Select the code instead.`, 'red');
  }
  const copying = useAction(copy);
  const sharing = useAction(async () => (await shareText(message)) || copy());
  return (
    <>
      <Button grow variant="secondary" icon="copy-outline" title={t`Copy`} {...copying} />
      <Button grow icon="share-outline" title={t`Share`} {...sharing} />
    </>
  );
}

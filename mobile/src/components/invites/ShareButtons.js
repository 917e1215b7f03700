import { copyText } from '../../platform/clipboard';
import { shareText } from '../../platform/shareText';
import { Button, toast, useAction } from '../ui';

/** A sheet's footer that hands over `message`. `noun` says what it is. */
export default function ShareButtons({ message, noun }) {
  async function copy() {
    if (await copyText(message)) toast(`${noun} copied. Paste it into a message.`);
    else toast('Could not copy. Select the code instead.', 'red');
  }
  const copying = useAction(copy);
  const sharing = useAction(async () => (await shareText(message)) || copy());
  return (
    <>
      <Button grow variant="secondary" icon="copy-outline" title="Copy" {...copying} />
      <Button grow icon="share-outline" title="Share" {...sharing} />
    </>
  );
}

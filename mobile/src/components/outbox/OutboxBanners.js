import { formatCount } from '../../words/format';
import { countOf, reasonForWait, WORDS_FOR_OLDER } from '../../words/outbox';
import { Banner } from '../ui';

const entriesIn = (list) => formatCount(countOf(list), 'entry', 'entries');

/** Speaks up only when something is held back or out of step: an ordinary send is over in a moment. */
export default function OutboxBanners({ outbox, onOpen }) {
  const { waiting, setAside, waitReason, older } = outbox;
  const offered = setAside.filter(({ isOffered }) => isOffered);
  const refused = setAside.filter(({ isOffered }) => !isOffered);
  return (
    <>
      {offered.length > 0 && (
        <Banner
          tone="amber"
          title={`This phone has ${entriesIn(offered)} that the server lost`}
          text="They are from before you joined again, and count once you send them."
          action={{ title: 'Review', onPress: onOpen }}
        />
      )}
      {refused.length > 0 && (
        <Banner
          tone="red"
          title={`${entriesIn(refused)} could not be sent`}
          action={{ title: 'See why', onPress: onOpen }}
        />
      )}
      {waiting.length > 0 && waitReason && (
        <Banner
          tone="amber"
          icon="cloud-offline"
          title="Saved on this phone"
          text={reasonForWait(outbox)}
          action={{ title: 'View', onPress: onOpen }}
        />
      )}
      {older && <Banner tone="amber" {...WORDS_FOR_OLDER[older]} />}
    </>
  );
}

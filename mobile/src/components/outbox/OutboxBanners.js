import { formatCount } from '../../words/format';
import { countOf, reasonForWait } from '../../words/outbox';
import { Banner } from '../ui';

/** Speaks up only when something is held back: an ordinary send is over in a moment. */
export default function OutboxBanners({ outbox, onOpen }) {
  const { waiting, setAside, waitReason } = outbox;
  return (
    <>
      {setAside.length > 0 && (
        <Banner
          tone="red"
          title={`${formatCount(countOf(setAside), 'entry', 'entries')} could not be sent`}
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
    </>
  );
}

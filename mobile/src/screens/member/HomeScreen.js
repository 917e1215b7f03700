import { t } from '@lingui/core/macro';
import { useMemo, useState } from 'react';

import { useJustChanged } from '../../components/ui/useJustChanged';
import OutboxBanners from '../../components/outbox/OutboxBanners';
import { Banner, Screen } from '../../components/ui';
import { useOutbox } from '../../store/offline/useOutbox';
import { useShift } from '../../store/offline/useShift';
import { useSession } from '../../store/session/SessionContext';
import { createHomeActions } from './homeActions';
import HomeExtras from './HomeExtras';
import HomeNotice from './HomeNotice';
import HomeSheets from './HomeSheets';
import { ShiftCard, ShiftHero } from './HomeShift';
import PunchDock from './PunchDock';

// Each part watches the shift or the outbox itself, so that a tap draws again only what it changes.

const SyncBanners = (props) => <OutboxBanners outbox={useOutbox()} {...props} />;

function Deactivated() {
  const text = useShift().segment
    ? t`You can finish this shift, and it will count.`
    : t`Your hours are kept. Ask an admin to reactivate you, or join another team from the menu.`;
  return <Banner tone="amber" title={t`You are no longer active in this team`} text={text} />;
}

export default function HomeScreen({ navigation }) {
  const { engine, member } = useSession();
  const isOverdue = useShift((shift) => Boolean(shift.question?.isOverdue));
  const [sheet, openSheet] = useState(null);
  const [trouble, setTrouble] = useState(null);
  const actions = useMemo(() => createHomeActions(engine, { openSheet, setTrouble }), [engine]);
  // Either change puts another button under the thumb.
  const shielded = useJustChanged(`${sheet?.name} ${isOverdue}`);
  const notice = <HomeNotice {...{ trouble, actions, navigation }} />;

  return (
    <Screen
      bare
      onRefresh={engine.syncEverything}
      pinned={<PunchDock {...{ actions, shielded, notice }} />}
    >
      <ShiftHero actions={actions} />
      {!member.active && <Deactivated />}
      <ShiftCard actions={actions} />
      <SyncBanners onOpen={() => actions.open('outbox')} />
      <HomeExtras {...{ navigation, openSheet }} />
      {sheet && (
        <HomeSheets {...{ sheet, actions, shielded, navigation }} onClose={() => openSheet(null)} />
      )}
    </Screen>
  );
}

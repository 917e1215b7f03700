import { Mutex } from 'async-mutex';
import { createWidget } from 'expo-widgets';

import { reportError } from '../platform/crashReports';
import { repeatedOnLanguage } from '../platform/language';
import { watchDevice } from '../account/watchDevice';
import { WIDGET_NAME } from './faces';
import { boardOf } from './iosBoard';
import { keyOfTap, punchesOfTap } from './iosTaps';
import IosWidget from './IosWidget';

/** Which server a user or a tap belongs to. That of the phone's first server is empty. */
const scopeOf = (owner) => owner?.scope ?? '';

/**
 * Moves the widget's taps into the outbox, and keeps it in step with `device`. Call it as the bundle
 * loads. The two have no lock between them, so each writes only its own key: the widget its `taps`,
 * and the app the `board` and which taps it has `collected`. The widget drops those at its next tap.
 */
export function startWidget(device) {
  const widget = createWidget(WIDGET_NAME, IosWidget);
  // Our patch to expo-widgets keeps what taps change under this name.
  const tapped = createWidget(`${WIDGET_NAME}Taps`, IosWidget);
  const turns = new Mutex();
  const report = (error) => reportError(error, 'widget');

  const propsOf = async (source) => (await source.getTimeline())[0]?.props;

  /** Adds to `collected` each tap that is safe in the outbox. Another user's wait for their sign-in. */
  async function importTaps(taps, collected) {
    const { user, engine } = device.getState();
    if (!engine?.getState().profile.member) return;
    for (const tap of taps) {
      const isOwn = tap.userId === user.id && scopeOf(tap) === scopeOf(user);
      if (!isOwn || collected.has(keyOfTap(tap))) continue;
      await engine.importPunches(tap.memberId, punchesOfTap(tap, engine.getState()));
      collected.add(keyOfTap(tap));
    }
  }

  async function exchange() {
    const stored = { taps: '[]', collected: '[]', ...(await propsOf(widget)) };
    const taps = JSON.parse((await propsOf(tapped))?.taps ?? stored.taps);
    const collected = new Set(JSON.parse(stored.collected));
    await importTaps(taps, collected).catch(report);

    const { user, engine } = device.getState();
    const props = {
      board: JSON.stringify({ ...boardOf(engine, Date.now()), scope: scopeOf(user) }),
      collected: JSON.stringify(taps.map(keyOfTap).filter((key) => collected.has(key))),
      // Until the widget first writes its own: 0.2.0 kept them here, and some may still wait.
      taps: JSON.stringify(taps.filter((tap) => !collected.has(keyOfTap(tap)))),
    };
    const hasChanged = Object.keys(props).some((name) => props[name] !== stored[name]);
    if (hasChanged) widget.updateSnapshot(props);
  }

  const refresh = () => turns.runExclusive(exchange).catch(report);

  watchDevice(
    device,
    repeatedOnLanguage((engine) => {
      engine?.collectFirst(refresh);
      refresh();
    }),
  );
}

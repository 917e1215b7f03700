import { Mutex } from 'async-mutex';
import { createWidget } from 'expo-widgets';

import { reportError } from '../platform/crashReports';
import { watchDevice } from '../account/watchDevice';
import { WIDGET_NAME } from './faces';
import { boardOf } from './iosBoard';
import { keyOfTap, punchesOfTap } from './iosTaps';
import IosWidget from './IosWidget';

/** Which server a user or a tap belongs to. That of the phone's first server is empty. */
const scopeOf = (owner) => owner?.scope ?? '';

/**
 * Moves the widget's taps into the outbox, and keeps it in step with `device`. Call it as the bundle
 * loads. The timeline has one entry only: a tap changes just the entry on show, so one scheduled
 * for midnight would forget a clock-in made before it.
 */
export function startWidget(device) {
  const widget = createWidget(WIDGET_NAME, IosWidget);
  const turns = new Mutex();
  const report = (error) => reportError(error, 'widget');

  async function readProps() {
    const [entry] = await widget.getTimeline();
    return entry?.props ?? { taps: '[]' };
  }

  /** Adds to `queued` each tap that is safe in the outbox. Another user's wait for their sign-in. */
  async function importTaps(queued) {
    const { user, engine } = device.getState();
    if (!engine?.getState().profile.member) return;
    for (const tap of JSON.parse((await readProps()).taps)) {
      if (tap.userId !== user.id || scopeOf(tap) !== scopeOf(user)) continue;
      await engine.importPunches(tap.memberId, punchesOfTap(tap, engine.getState()));
      queued.add(keyOfTap(tap));
    }
  }

  async function exchange() {
    const queued = new Set();
    await importTaps(queued).catch(report);
    const { user, engine } = device.getState();
    const board = JSON.stringify({ ...boardOf(engine, Date.now()), scope: scopeOf(user) });
    // Read again, with no wait before the write: it overwrites whatever was tapped meanwhile.
    const stored = await readProps();
    const taps = JSON.stringify(
      JSON.parse(stored.taps).filter((tap) => !queued.has(keyOfTap(tap))),
    );
    if (board !== stored.board || taps !== stored.taps) widget.updateSnapshot({ board, taps });
  }

  const refresh = () => turns.runExclusive(exchange).catch(report);

  watchDevice(device, (engine) => {
    engine?.collectFirst(refresh);
    refresh();
  });
}

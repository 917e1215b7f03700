import { createSync } from '../sync/createSync.js';
import { createDayActions } from '../sync/dayActions.js';
import { OFFERED } from '../sync/outbox.js';
import { createRequestActions } from '../sync/requestActions.js';
import { createTaps } from '../taps/createTaps.js';
import { createRelabelling } from '../taps/relabelling.js';

const isOffered = ({ problem }) => problem.code === OFFERED.code;

/** All that one signed-in user can do with no signal, over their outbox and saved copy (see `createSync`). */
export function createEngine(surroundings) {
  const { parts, ...core } = createSync(surroundings);
  const taps = createTaps(parts);
  const requests = createRequestActions(parts);
  let collectOutsideTaps = () => {};

  const afterCollecting =
    (action) =>
    async (...args) => {
      await collectOutsideTaps();
      return action(...args);
    };
  const sync = afterCollecting(core.sync);

  /** A mend from `previewRequest` may also be for a crew, or only for them. */
  async function askForFix({ crewRequests = [], withMe = true, ...request }) {
    const id = withMe ? await requests.askForFix(request) : null;
    if (crewRequests.length > 0) await taps.askForCrew(request.reason, crewRequests);
    return id;
  }

  async function syncWith(isWanted) {
    await parts.outbox.release(isWanted);
    await sync();
  }

  return {
    ...core,
    ...taps,
    ...createRelabelling(parts),
    ...requests,
    askForFix,
    ...createDayActions(parts),
    tap: afterCollecting(taps.tap),
    sync,
    /** As `sync`, and gives what the server refused another try. */
    syncEverything: () => syncWith((entry) => !isOffered(entry)),
    /** The member's word that what was kept of an earlier membership is theirs. */
    sendOffered: () => syncWith(isOffered),
    /** Has `collect`, which must not reject, run before each tap and sync. See `importPunches`. */
    collectFirst(collect) {
      collectOutsideTaps = collect;
    },
  };
}

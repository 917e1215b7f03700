import { siteDirectoryOf } from '@team-attendance/rules';

import { ownerOf } from './savedCopy.js';

/** Gives `queue(content, shownWith)`, which resolves with the entry once it is on disk, and has it sent. */
export function createQueue({ state, outbox, newId, send, onUnsaved }) {
  return async function queue(content, shownWith) {
    const { member, sites } = state.get().profile;
    const siteId = (content.punches?.at(-1) ?? content.details)?.siteId;
    // The owner and the site's name are for a server that loses them in a restore.
    const head = {
      id: newId(),
      memberId: member.id,
      owner: (content.memberId ?? member.id) === member.id ? ownerOf(member) : undefined,
      siteName: siteId ? siteDirectoryOf(sites).find(siteId)?.name : undefined,
    };
    const entry = await outbox.add({ ...head, ...content }, shownWith).catch(onUnsaved);
    send();
    return entry;
  };
}

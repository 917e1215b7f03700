import { siteDirectoryOf } from '@team-attendance/rules';

import { readJson } from './storedJson.js';

export const SAVED_PREFIX = 'saved/';

const EMPTY = {
  profile: { member: null, org: null, sites: [], vehicles: [], workTypes: {}, revision: 0 },
  log: {
    ...{ memberId: null, revision: 0, fromDate: null, siteNames: {} },
    ...{ punches: [], dayExtras: [], requests: [], marks: [] },
  },
  crew: {
    leadId: null,
    revision: 0,
    fromDate: '',
    heardAt: 0,
    members: [],
    punches: [],
    siteNames: {},
  },
  prefs: {},
};

export const emptySavedCopy = () => ({ ...EMPTY });

/** What is saved of the crew that the present member leads. */
export const savedCrewOf = ({ crew, profile }) =>
  crew.leadId === profile.member?.id ? crew : EMPTY.crew;

/** Punches in a Map, by their `memberId`. */
export function byMember(punches) {
  const groups = new Map(punches.map(({ memberId }) => [memberId, []]));
  for (const punch of punches) groups.get(punch.memberId).push(punch);
  return groups;
}

const readPart = (part, text) => ({ ...EMPTY[part], ...readJson(text) });
const isPart = (part) => (key) => key.endsWith(`/${part}`);
const isPrefsKey = isPart('prefs');
const holdsPunches = (key) => isPart('log')(key) || isPart('crew')(key);

/** What tells whose a log or an entry is, should a restore erase their member and their account. */
export const ownerOf = ({ email, orgId }) => ({ email, orgId });

/** The names of the sites that `punches` name, by id. They outlive `sites` when the server loses one. */
export function siteNamesFor(punches, sites, knownNames) {
  const { find } = siteDirectoryOf(sites);
  const ids = new Set(punches.map(({ siteId }) => siteId).filter(Boolean));
  return Object.fromEntries([...ids].map((id) => [id, find(id)?.name ?? knownNames[id]]));
}

// What a person has chosen on this phone. It says nothing of their hours, and on a shared phone they are soon back.
const LASTING_PREFS = [
  'reminders',
  'dismissed',
  'locationMissed',
  'installDismissed',
  'fileFormats',
];

function lastingOf(text) {
  const prefs = readPart('prefs', text);
  return JSON.stringify(Object.fromEntries(LASTING_PREFS.map((name) => [name, prefs[name]])));
}

/**
 * Wipes all but each person's lasting choices, and the punches of those who did not choose to leave. Restoring
 * the server from a backup ends sign-ins, and a phone's log is then the only copy of the punches made since.
 */
export async function wipeSavedCopies(storage, { leavingUserId, isDeleted } = {}) {
  const isOfLeaver = (key) => key.startsWith(`${SAVED_PREFIX}${leavingUserId}/`);
  const isKept = (key) =>
    isPrefsKey(key) ? !(isDeleted && isOfLeaver(key)) : holdsPunches(key) && !isOfLeaver(key);
  const keys = await storage.keys(SAVED_PREFIX);
  await storage.remove(keys.filter((key) => !isKept(key)));
  for (const key of keys.filter(isPrefsKey).filter(isKept)) await storage.update(key, lastingOf);
}

/** Everybody's `log` or `crew` on the phone, each with its `userId` and its `key` in storage. */
export async function readPartOfAll(storage, part) {
  const found = [];
  for (const key of (await storage.keys(SAVED_PREFIX)).filter(isPart(part))) {
    found.push({ ...readPart(part, await storage.get(key)), key, userId: key.split('/')[1] });
  }
  return found;
}

/**
 * What the phone keeps for working offline, in `state`: the `profile` (member, team, sites and
 * vehicles), the member's recent `log`, a lead's `crew`, and `prefs`. Unlike the outbox, it can be fetched again.
 */
export function createSavedCopy({ userId, storage, state, inTurn }) {
  const keyOf = (part) => `${SAVED_PREFIX}${userId}/${part}`;
  const lastSeen = {};

  // Parsing a log is slow on a cheap phone, and the text is nearly always the one that we wrote.
  function valueOf(part, text) {
    if (lastSeen[part]?.text !== text) lastSeen[part] = { text, value: readPart(part, text) };
    return lastSeen[part].value;
  }

  async function read() {
    const parts = Object.keys(EMPTY);
    const texts = await Promise.all(parts.map((part) => storage.get(keyOf(part))));
    return Object.fromEntries(parts.map((part, index) => [part, valueOf(part, texts[index])]));
  }

  /** `change` gets the stored value, which another tab may have made newer than ours. */
  const update = (part, change) =>
    inTurn(async () => {
      await storage.update(keyOf(part), (text) => {
        const value = change(valueOf(part, text));
        lastSeen[part] = { text: JSON.stringify(value), value };
        return lastSeen[part].text;
      });
      state.set({ [part]: lastSeen[part].value });
    });

  /** Records what the server has just confirmed, unless the saved `part` is another membership's. */
  const confirmIn = (part, whose) => (memberId, change) =>
    update(part, (stored) =>
      (stored[whose] ?? memberId) === memberId
        ? { ...stored, ...change(stored), [whose]: memberId, revision: stored.revision + 1 }
        : stored,
    );
  const confirm = confirmIn('log', 'memberId');
  const confirmCrew = confirmIn('crew', 'leadId');

  /**
   * Each of the `arrivals` goes to its own member's log, whoever sent it. `sent` is what they were sent
   * as, whose `siteName` the catalog may not have yet.
   */
  async function confirmPunches(senderId, arrivals, sent = []) {
    const adding = (added) => (stored) => {
      const punches = newestOf(stored.punches, added);
      const names = { ...stored.siteNames };
      arrivals.forEach(({ siteId }, at) => (names[siteId] ??= sent[at]?.siteName));
      return { punches, siteNames: siteNamesFor(punches, state.get().profile.sites, names) };
    };
    const own = arrivals.filter(({ memberId }) => memberId === senderId);
    const others = arrivals.filter(({ memberId }) => memberId !== senderId);
    if (own.length > 0) await confirm(senderId, adding(own));
    if (others.length > 0) await confirmCrew(senderId, adding(others));
  }

  /** For notes, photos and requests. Stepping back makes the next pull bring the server's, should they be newer. */
  const confirmBesidePunches = (memberId, change) =>
    confirm(memberId, (log) => ({ ...change(log), version: log.version && log.version - 1 }));

  /** Records the `org` or `member` of a reply, if it is the profile's own. */
  const confirmProfile = (reply) =>
    update('profile', (profile) => {
      const [member, org] = ['member', 'org'].map((name) =>
        reply[name] && reply[name].id === profile[name]?.id
          ? { ...profile[name], ...reply[name] }
          : profile[name],
      );
      // These two decide what the catalog holds, so it has to be fetched whole.
      const isCatalogStale =
        member?.active !== profile.member?.active ||
        org?.scheduleEnabled !== profile.org?.scheduleEnabled;
      const catalogVersion = isCatalogStale ? undefined : profile.catalogVersion;
      return { ...profile, member, org, catalogVersion, revision: profile.revision + 1 };
    });

  /** Puts by the log of a membership that another has replaced; see pull/formerMembership.js. */
  const keepFormerLog = (log) =>
    inTurn(() => storage.set(keyOf(`${log.memberId}/log`), JSON.stringify(log)));

  return { read, update, confirmPunches, confirmBesidePunches, confirmProfile, keepFormerLog };
}

/** Replies can arrive out of order, so each punch keeps its highest version. */
export function newestOf(punches, arrivals) {
  const byId = new Map(punches.map((punch) => [punch.id, punch]));
  for (const punch of arrivals) {
    if (!(byId.get(punch.id)?.version > punch.version)) byId.set(punch.id, punch);
  }
  return [...byId.values()];
}

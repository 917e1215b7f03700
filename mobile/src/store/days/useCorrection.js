import { useQueryClient } from '@tanstack/react-query';
import {
  heldOn,
  idOfChange,
  mayVouchFor,
  newestVersionOf,
  outstandingChanges,
  rangesToPreview,
  withFlagsFor,
  withMend,
} from '@team-attendance/rules';
import { useState } from 'react';

import { listPunches, postApproval, postCorrection } from '../../api/dayCalls';
import { ownLogOf } from '../../sync/ownLog';
import { useEngineState } from '../offline/useEngineState';
import { useMinute } from '../offline/useMinute';
import { queryKeys } from '../online/queryKeys';
import { useLiveQuery } from '../online/useLiveQuery';
import { useSession } from '../session/SessionContext';
import { changesByOthers, previewCorrection } from './correctionDraft';
import { useDayRequests } from './useDayRequests';
import { useHours } from './useHours';
import { useTimeRefresh } from './useTimeRefresh';

async function fetchPunches(memberId, ranges) {
  const lists = await Promise.all(ranges.map((range) => listPunches({ memberId, ...range })));
  return lists.flat();
}

/**
 * The punches that a draft is laid over. A request takes the phone's own, the pending ones too.
 * `readFor(changes)` reads the server's afresh, as far as those changes reach.
 */
function usePunchesAround({ memberId, date, isRequest }, changes) {
  // Dates and weeks are the same for the whole team, so one's own hours tell anyone's ranges.
  const { replay, hours } = useEngineState(ownLogOf);
  const savedFrom = useEngineState(({ log }) => log.fromDate);
  const isOnPhone = isRequest && (!savedFrom || date >= savedFrom);
  const queryClient = useQueryClient();

  function optionsFor(list) {
    const ranges = rangesToPreview(date, list, hours);
    return {
      queryKey: queryKeys.correction(memberId, ranges),
      queryFn: () => fetchPunches(memberId, ranges),
      gcTime: 0,
      meta: { saved: false },
    };
  }
  const query = useLiveQuery({ ...optionsFor(changes), enabled: !isOnPhone });
  // Kept while a newly entered date is read, so that the changes made so far stay in view.
  const [fetched, setFetched] = useState(query.data);
  if (query.data && query.data !== fetched) setFetched(query.data);
  const readFor = (list) => queryClient.fetchQuery(optionsFor(list));
  return { query, punches: isOnPhone ? replay.punches : fetched, readFor };
}

const without = (list, ids) => list.filter((change) => !ids.includes(idOfChange(change)));
const joined = (list, more) => [...without(list, more.map(idOfChange)), ...more];

/**
 * Unsaved changes to a member's day, one per punch, and what they would do: an admin's correction, or
 * with `isRequest` the member's mend of what is `held` by their waiting request. A correction may be
 * the answer to the request of `answersId`. `byOthers` is what has been changed elsewhere since the
 * editing began; nothing is saved until `keepMine()` says that it has been seen.
 */
export function useCorrection({ firstChanges = [], isSheetOpen, answersId, ...subject }) {
  const { memberId, date, isRequest } = subject;
  const { engine, member } = useSession();
  const hours = useHours(memberId);
  const refreshTime = useTimeRefresh();
  const [changes, setChanges] = useState(firstChanges);
  const [isSent, setIsSent] = useState(false);
  const [drops, setDrops] = useState([]);
  const { query, punches, readFor } = usePunchesAround(subject, changes);
  const requests = useDayRequests(memberId, date, { enabled: isRequest });
  const held = heldOn(isRequest ? requests : [], date, punches ?? []);
  const [seen, setSeen] = useState(punches);
  const isEditing = isSheetOpen || changes.length > 0;
  if (seen !== punches && (!seen || !isEditing)) setSeen(punches);
  // An open shift's totals move with the clock.
  useMinute();

  async function correct(reason, all) {
    // An earlier try may have arrived without its reply.
    const latest = await readFor(all);
    const left = outstandingChanges(all, latest);
    if (left.length === 0) return true;
    if (changesByOthers(seen, latest, { date, changes: all }).length > 0) return false;
    setIsSent(true);
    const seenVersion = newestVersionOf(latest);
    const body = { reason, changes: left, seenVersion };
    const post = answersId ? postApproval(answersId, body) : postCorrection({ memberId, ...body });
    await post.catch(async (error) => {
      const afterwards = await readFor(all).catch(() => latest);
      if (outstandingChanges(all, afterwards).length > 0) throw error;
    });
    return true;
  }

  /** Saves the draft with any `more` changes. Resolves with false if others have changed the day. */
  async function save(reason, more = []) {
    const all = joined(changes, more);
    setChanges(all);
    if (isRequest) {
      await engine.askForFix({ date, reason, changes: all, drops });
      return true;
    }
    const isSaved = await correct(reason, all);
    if (isSaved) await refreshTime(memberId);
    return isSaved;
  }

  const isReady = Boolean(punches && hours && seen);
  const withHeld = (own) =>
    isRequest ? withMend(requests, { date, changes: own, drops }, punches ?? []).changes : own;

  function previewWith(more) {
    const vouches = !isRequest && !answersId && mayVouchFor(member, memberId);
    const terms = { date, hours, now: Date.now(), vouches };
    const preview = previewCorrection(punches, withHeld(joined(changes, more)), terms);
    const days = preview.days?.map((day) => ({ ...day, after: withFlagsFor(member, day.after) }));
    return { ...preview, days };
  }

  /** Whatever was drafted or asked for about these punches gives way to `more`. */
  function replace(ids, more) {
    const heldIds = held.changes.map(idOfChange).filter((id) => ids.includes(id));
    setDrops((list) => [...new Set([...list, ...heldIds])]);
    setChanges((list) => [...without(list, ids), ...more]);
  }

  return {
    query: punches ? { data: isReady ? punches : undefined } : query,
    hours,
    held,
    changes: withHeld(changes),
    isChanged: changes.length + drops.length > 0,
    preview: isReady && previewWith([]),
    previewWith,
    byOthers: isReady && !isRequest ? changesByOthers(seen, punches, { date, changes }) : [],
    keepMine: () => setSeen(punches),
    /** True once a save that got no answer turns out to have been made. */
    hasArrived: isSent && changes.length > 0 && outstandingChanges(changes, punches).length === 0,
    put: (...more) => replace(more.map(idOfChange), more),
    undo: (punchId) => replace([punchId], []),
    save,
  };
}

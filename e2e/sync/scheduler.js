import { setImmediate as yieldToPromises } from 'node:timers/promises';

/** A seeded source of chance (mulberry32), so that a failing run can be repeated. */
export function createChance(seed) {
  let state = seed;
  function next() {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }
  const below = (limit) => Math.floor(next() * limit);
  return { next, below, pick: (items) => items[below(items.length)], odds: (p) => next() < p };
}

/**
 * Owns time and the order of events. Every storage call, request and reply waits here as a step,
 * so a run can be interleaved, or a phone killed, at any await.
 */
export function createScheduler({ serverClock, choose }) {
  const steps = [];
  const timers = new Set();

  async function runSteps(limit = Infinity) {
    await yieldToPromises();
    for (let count = 0; count < limit && steps.length > 0; count++) {
      if (count > 20_000) throw new Error('The phones never come to rest');
      await steps.splice(choose(steps.length), 1)[0]();
      await yieldToPromises();
    }
  }

  function setTimeout(work, ms) {
    const timer = { work, dueAt: serverClock() + ms };
    timers.add(timer);
    return timer;
  }

  function advance(ms) {
    serverClock.advance(ms);
    for (const timer of [...timers].filter(({ dueAt }) => dueAt <= serverClock())) {
      timers.delete(timer);
      timer.work();
    }
  }

  /** Runs everything that is waiting, and gives the promise's outcome. */
  async function finish(promise) {
    return (await Promise.all([promise, runSteps()]))[0];
  }

  return {
    now: serverClock,
    park: (step) => steps.push(step),
    runSteps,
    finish,
    advance,
    setTimeout,
    clearTimeout: (timer) => timers.delete(timer),
  };
}

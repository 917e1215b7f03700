import vm from 'node:vm';

const WARNING_LEVEL = 2;
const FRAME_MS = 16;

// The server's clock is the phone's too, so that a test can move both through a day.
const SET_CLOCK = `(now) => {
  Date.now = now;
  Date = new Proxy(Date, {
    construct: (Real, args, subclass) => Reflect.construct(Real, args.length ? args : [now()], subclass),
  });
}`;

// Hermes has no other part of Intl, and so no PluralRules.
const TRIM_INTL = `{
  const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = Intl;
  Intl = { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales };
}`;

/**
 * One process of the app: a bare JavaScript context with the globals that React Native's C++ adds.
 * `complain(text)` gets each exception, warning and logged error.
 */
export function createRuntime({ now, complain }) {
  const context = vm.createContext();
  const callables = {};
  const timers = new Map();
  let lastTimerId = 0;
  let overdueTimers = null;
  let isAlive = true;
  // What native code has for a suspended process, which gets it when it is resumed.
  let heldBack = null;

  function run(work) {
    try {
      if (isAlive) work();
    } catch (error) {
      complain(`Uncaught ${error?.stack ?? error}`);
    }
  }

  function startTimer(work, ms, repeats) {
    const id = ++lastTimerId;
    function fire() {
      if (!timers.has(id)) return;
      if (overdueTimers) return void overdueTimers.push(fire);
      if (repeats) timers.set(id, setTimeout(fire, ms));
      else timers.delete(id);
      run(work);
    }
    if (isAlive) timers.set(id, setTimeout(fire, ms));
    return id;
  }

  function stopTimer(id) {
    clearTimeout(timers.get(id));
    timers.delete(id);
  }

  const timer =
    (repeats) =>
    (work, ms, ...args) =>
      startTimer(() => work(...args), ms, repeats);

  /** Native code answers in a later turn, also while timers are paused, and never after a kill. */
  const soon = (work) => void setImmediate(() => (heldBack ? heldBack.push(work) : run(work)));

  vm.runInContext(SET_CLOCK, context)(now);
  vm.runInContext(TRIM_INTL, context);
  Object.assign(context, {
    HermesInternal: { hasPromise: () => true },
    atob,
    btoa,
    TextEncoder,
    setTimeout: timer(false),
    setInterval: timer(true),
    requestAnimationFrame: (work) => startTimer(() => work(performance.now()), FRAME_MS),
    clearTimeout: stopTimer,
    clearInterval: stopTimer,
    cancelAnimationFrame: stopTimer,
    nativePerformanceNow: () => performance.now(),
    nativeLoggingHook: (text, level) => level >= WARNING_LEVEL && complain(`Logged: ${text}`),
    RN$Bridgeless: true,
    RN$useAlwaysAvailableJSErrorHandling: true,
    RN$handleException(error) {
      complain(`Uncaught ${error?.stack ?? error}`);
      return true;
    },
    RN$registerCallableModule: (name, load) => (callables[name] = load),
  });

  return {
    context,
    run,
    soon,
    /** Resolves with `value` as a native promise would. */
    answer: (value) => new Promise((resolve) => soon(() => resolve(value))),
    /** A Uint8Array that passes the bundle's own `instanceof`. */
    bytesOf: (buffer) => vm.runInContext('Uint8Array', context).from(buffer),
    emit: (name, event) => soon(() => callables.RCTDeviceEventEmitter().emit(name, event)),
    load: (script) => run(() => script.runInContext(context)),
    pauseTimers: () => (overdueTimers ??= []),
    suspend: () => (heldBack ??= []),
    isSuspended: () => heldBack !== null,
    resume() {
      [...(heldBack ?? []), ...(overdueTimers ?? [])].forEach(soon);
      [heldBack, overdueTimers] = [null, null];
    },
    kill() {
      isAlive = false;
      [...timers.keys()].forEach(stopTimer);
    },
  };
}

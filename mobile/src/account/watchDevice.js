/** Calls `listener(engine)` when the user changes, with null for nobody, and whenever their engine does. */
export function watchDevice(device, listener) {
  let stopWatchingEngine;
  device.subscribe(() => {
    const { engine } = device.getState();
    stopWatchingEngine?.();
    stopWatchingEngine = engine?.subscribe(() => listener(engine));
    listener(engine);
  });
}

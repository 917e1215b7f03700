// Keeps one entry of the history for each step that the app has taken from Home.
// React Navigation's `linking` holds its entries in memory: after a reload it leaves dead steps,
// and cannot undo a Back that a form has refused. Here each entry holds all that is known of it:
// `{owner, steps, floor}`, where `floor` counts the steps of the app's lowest entry.

const { history } = window;
const NO_APP = { owner: null, steps: () => [], pathTo: () => '/', back() {}, forward() {} };

let app = NO_APP;
let hasLaunched = false;
let isMoving = false;

const readEntry = () => (typeof history.state === 'string' ? JSON.parse(history.state) : null);

function move(distance) {
  isMoving = true;
  history.go(distance);
}

/** Brings the history to where the app is. */
function update() {
  if (isMoving) return;
  const steps = app.steps();
  const entry = readEntry() ?? { steps, floor: steps.length };
  const depth = entry.steps.length;
  const surplus = depth - Math.max(steps.length, entry.floor);
  if (surplus > 0) return move(-surplus);

  const floor = Math.min(entry.floor, steps.length);
  const write = (method, count) => {
    const taken = steps.slice(0, count);
    const text = JSON.stringify({ owner: app.owner, steps: taken, floor });
    // Safari allows only so many writes a minute.
    if (text !== history.state) history[method](text, '', app.pathTo(taken));
  };
  write('replaceState', Math.min(depth, steps.length));
  for (let count = depth + 1; count <= steps.length; count++) write('pushState', count);
}

/** Brings the app to where Back or Forward has gone, as far as it will follow. */
function follow({ owner, steps }) {
  if (owner === app.owner) steps.slice(app.steps().length).forEach(app.forward);
  for (let depth = app.steps().length; depth > steps.length; depth--) {
    app.back();
    if (app.steps().length >= depth) return move(depth - steps.length);
  }
  return update();
}

window.addEventListener('popstate', () => {
  const chosen = !isMoving && readEntry();
  isMoving = false;
  return chosen ? follow(chosen) : update();
});

/** The steps at which the page was left or reloaded, or else `fromAddress()`. Later sign-ins start at Home. */
export function stepsAtLaunch(owner, fromAddress) {
  if (hasLaunched) return [];
  const entry = readEntry();
  if (!entry?.owner) return fromAddress();
  return entry.owner === owner ? entry.steps : [];
}

/**
 * Follows `{owner, steps(), pathTo(steps), back(), forward(step)}`, whose last two act at once.
 * Call `update` when its steps change. `stop` takes its entries back, as on signing out.
 */
export function followApp(followed) {
  hasLaunched = true;
  // Later, so that closing one thing and opening another is one change.
  const updateSoon = () => queueMicrotask(update);
  function switchTo(next) {
    app = next;
    updateSoon();
  }
  switchTo(followed);
  return { update: updateSoon, stop: () => switchTo(NO_APP) };
}

import { setTimeout as sleep } from 'node:timers/promises';

import { viewsIn } from './fabric.js';

const PATIENCE_MS = 60_000;
const ICONS = /\p{Private_Use}/gu;

const textOf = (view) =>
  viewsIn(view)
    .map(({ type, props }) => (type === 'RCTRawText' ? props.text : ''))
    .join('')
    .replace(ICONS, '');

export const labelOf = (view) => view.props.accessibilityLabel ?? textOf(view);

const fits = (text, wanted) => (typeof wanted === 'string' ? text === wanted : wanted.test(text));

const isEnabled = ({ props }) => !props.accessibilityState?.disabled;

/** Reads and works the screen by its labels. Each step waits for its view, and fails on any complaint. */
export function createScreen(currentFabric, complaints) {
  const views = () => viewsIn(currentFabric().root());
  const texts = () =>
    views()
      .filter(({ type }) => type === 'RCTText')
      .map(textOf);

  /** Resolves with the first truthy result of `look`. */
  async function waitFor(what, look) {
    for (const started = performance.now(); performance.now() - started < PATIENCE_MS;) {
      if (complaints.length > 0) throw new Error(complaints.splice(0).join('\n'));
      const found = await look();
      if (found) return found;
      await sleep(25);
    }
    throw new Error(`Gave up waiting for ${what}. On screen: ${texts().join(' | ')}`);
  }

  const find = (label, isKind) =>
    waitFor(label, () =>
      views().findLast((view) => isKind(view) && isEnabled(view) && fits(labelOf(view), label)),
    );

  async function tap(label) {
    const view = await find(label, ({ type, props }) => type === 'RCTView' && props.accessible);
    const touch = { identifier: 0, pageX: 1, pageY: 1, target: view.tag, timestamp: Date.now() };
    const { send } = currentFabric();
    send(view, 'topTouchStart', { ...touch, changedTouches: [touch], touches: [touch] });
    send(view, 'topTouchEnd', { ...touch, changedTouches: [touch], touches: [] });
    await sleep();
  }

  async function type(label, text) {
    const view = await find(label, ({ type }) => type.includes('TextInput'));
    currentFabric().send(view, 'topChange', { text, eventCount: 1 });
    await sleep();
  }

  const see = (wanted) => waitFor(wanted, () => texts().some((text) => fits(text, wanted)));

  return { views, waitFor, see, tap, type };
}

import { t } from '@lingui/core/macro';
import { Platform } from 'react-native';

const TOAST_MS = 4000;

let state = { question: null, toast: null, layers: [] };
const listeners = new Set();
const closers = new Map();

function change(changes) {
  state = { ...state, ...changes };
  listeners.forEach((listener) => listener());
}

export const readFeedback = () => state;

export function watchFeedback(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The layer added last is on top, and it alone draws the dialog and the toast. */
export function addLayer(id, close) {
  closers.set(id, close);
  change({ layers: [...state.layers, id] });
  return () => {
    closers.delete(id);
    change({ layers: state.layers.filter((layer) => layer !== id) });
  };
}

export const hasSheet = () => state.layers.length > 1;

/** A browser's Back: turns the question down, or else closes the top sheet. False if there is neither. */
export function dismissTop() {
  const { question, layers } = state;
  if (question) question.answer(false);
  else if (hasSheet()) closers.get(layers.at(-1))();
  else return false;
  return true;
}

/** True for a layer that a sheet covers in a browser. A phone's Modal hides what is under it by itself. */
export const isUnderSheet = (id) => Platform.OS === 'web' && state.layers.slice(0, -1).includes(id);

/** Asks `{title, text, confirmTitle, cancelTitle?, danger?}` and resolves with true or false. */
export function confirm(question) {
  state.question?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed) => {
      change({ question: null });
      resolve(agreed);
    };
    change({ question: { ...question, answer } });
  });
}

export const confirmDiscard = () =>
  confirm({
    title: t`Discard your changes?`,
    text: t`Anything not yet saved will be lost.`,
    confirmTitle: t`Discard`,
    cancelTitle: t`Keep editing`,
    danger: true,
  });

/** A short message that goes away by itself. `tone` is 'green', or 'red' for a failure. */
export const toast = (text, tone = 'green') => change({ toast: { text, tone } });

/** Starts the shown toast's time running, and returns a function that stops it. */
export function expireToast() {
  const timer = setTimeout(() => change({ toast: null }), TOAST_MS);
  return () => clearTimeout(timer);
}

export function clearFeedback() {
  state.question?.answer(false);
  change({ toast: null });
}

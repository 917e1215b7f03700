import { linkIn } from '../words/links';

export const readOpenedLink = () => window.location.href;

// A browser loads the page afresh for every link.
export const watchOpenedLinks = () => () => {};

export function clearOpenedLink() {
  if (linkIn(readOpenedLink())) window.history.replaceState(window.history.state, '', '/');
}

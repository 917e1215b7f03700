export const readOpenedLink = () => window.location.href;

// A browser loads the page afresh for every link.
export const watchOpenedLinks = () => () => {};

export const clearOpenedLink = () => window.history.replaceState(window.history.state, '', '/');

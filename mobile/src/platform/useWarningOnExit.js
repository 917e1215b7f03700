// A phone's app is neither reloaded nor asked before it is closed.
export const useWarningOnExit = () => {};

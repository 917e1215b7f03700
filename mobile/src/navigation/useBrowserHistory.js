// A phone has no history but the navigators' own.
export const useBrowserHistory = () => ({});

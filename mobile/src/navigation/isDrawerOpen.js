/** The router keeps an open drawer in its history, so that Back closes it. */
export const isDrawerOpen = (state) => state.history.some(({ type }) => type === 'drawer');

// A phone's app gets a new release from its store.

export const updatesByReload = false;

export const fetchNewRelease = () => {};

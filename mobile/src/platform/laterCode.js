// A phone's bundle is one file.

export const loadSharedCode = async () => {};

export const keepScreensAtHand = () => {};

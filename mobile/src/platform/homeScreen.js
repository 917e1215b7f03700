// A phone's app is on the home screen already, and its store updates it. See homeScreen.web.js.

export const isInstalledPage = false;

export const hasStorageApart = false;

export const readWayToInstall = () => null;

export const watchWayToInstall = () => () => {};

export const askToInstall = async () => {};

export const askToKeepStorage = () => {};

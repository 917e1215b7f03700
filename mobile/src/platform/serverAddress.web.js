// A page belongs to the server that sent it, and the browser keeps each one's storage apart.
const SERVER = { address: window.location.origin, scope: '' };

export const canChooseServer = false;

export const readServer = async () => SERVER;

export const isBlockedAsPlainHttp = () => false;

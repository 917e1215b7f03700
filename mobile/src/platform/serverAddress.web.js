export const serverAddress = window.location.origin;

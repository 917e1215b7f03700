export const getRandomValues = (bytes) => crypto.getRandomValues(bytes);

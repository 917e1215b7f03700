/** Stored text as a value, or null if it is missing or damaged. */
export function readJson(text) {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}

// Most desktop browsers have no share sheet. One that is dismissed rejects with AbortError.
export async function shareText(text) {
  if (!navigator.share) return false;
  return navigator.share({ text }).then(
    () => true,
    (error) => error.name === 'AbortError',
  );
}

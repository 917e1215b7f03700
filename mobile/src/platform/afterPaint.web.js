// A tab that is out of sight paints nothing, and its work must not wait for that.
const LONGEST_WAIT_MS = 250;

export function afterPaint(work) {
  new Promise((resolve) => {
    requestAnimationFrame(() => setTimeout(resolve));
    setTimeout(resolve, LONGEST_WAIT_MS);
  }).then(work);
}

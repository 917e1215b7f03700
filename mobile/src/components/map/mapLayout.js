// What goes where on the drawn map, in pixels, so that nothing covers anything else.

/** Pins that would touch, gathered as `[{x, y, pins}]`, each at the place of its first. */
export function clustersOf(pins, size) {
  const clusters = [];
  for (const pin of pins) {
    const near = clusters.find(
      ({ x, y }) => Math.abs(x - pin.x) < size && Math.abs(y - pin.y) < size,
    );
    if (near) near.pins.push(pin);
    else clusters.push({ x: pin.x, y: pin.y, pins: [pin] });
  }
  return clusters;
}

const overlap = (a, b) =>
  a.left < b.left + b.width &&
  b.left < a.left + a.width &&
  a.top < b.top + b.height &&
  b.top < a.top + a.height;

/**
 * `[{ring, box}]`: a place under or over each ring for its name, first come first served. A name
 * that would leave the `frame`, or touch another or one of the `taken` boxes, is left out.
 */
export function labelsOf(rings, { frame, taken, sizeOf }) {
  const labels = [];
  const isFree = (box) =>
    box.top >= 0 &&
    box.top + box.height <= frame.height &&
    !taken.some((other) => overlap(box, other)) &&
    !labels.some((label) => overlap(box, label.box));
  for (const ring of rings) {
    const size = sizeOf(ring);
    const left = Math.max(0, Math.min(ring.x - size.width / 2, frame.width - size.width));
    const box = [ring.y + ring.radius, ring.y - ring.radius - size.height]
      .map((top) => ({ ...size, left, top }))
      .find(isFree);
    if (box) labels.push({ ring, box });
  }
  return labels;
}

import { startTransition, useEffect, useState } from 'react';

import { afterPaint } from '../../platform/afterPaint';

/** `value` a frame late, and null at first. React's own deferred drawing can still come before the paint. */
export function useAfterPaint(value) {
  const [painted, setPainted] = useState(null);
  useEffect(() => afterPaint(() => startTransition(() => setPainted(value))), [value]);
  return painted;
}

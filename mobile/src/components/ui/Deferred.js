import { Suspense, useDeferredValue } from 'react';

import Spinner from './Spinner';

/**
 * Shows `fallback` until its lazy children have loaded. Plain Suspense would hold the fallback for
 * 300 ms however soon they arrive; a deferred render is shown at once.
 */
export default function Deferred({ fallback = <Spinner />, children }) {
  const isReady = useDeferredValue(true, false);
  return <Suspense fallback={fallback}>{isReady ? children : fallback}</Suspense>;
}

import { useEffect } from 'react';

import { client } from '../../api/client';

/**
 * Asks the server how things stand after a call that leaves it in doubt: a 403 may mean a new role,
 * and a screen's unanswered write may have been saved. The outbox settles its own.
 */
export function useFailureFollowUp(engine, queryClient) {
  useEffect(() => {
    if (!engine) return undefined;
    // The pull can itself be refused, and must not start another.
    let pulling = null;
    return client.onFailure((error, { asUser }) => {
      const isInDoubt = error.mayBeSaved && !asUser;
      if (isInDoubt) queryClient.invalidateQueries();
      if (isInDoubt || error.status === 403) pulling ??= engine.pull().then(() => (pulling = null));
    });
  }, [engine, queryClient]);
}

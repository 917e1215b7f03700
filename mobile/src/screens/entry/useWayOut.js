import { t } from '@lingui/core/macro';

import { confirm } from '../../components/ui';
import { useAccount } from '../../store/online/useAccount';
import { describeObstacle } from '../../words/leaving';

export const tell = (notice) => confirm({ ...notice, confirmTitle: t`OK`, cancelTitle: null });

/**
 * Returns `check('leave' | 'delete')`, to call before any question is asked. It resolves with the
 * account as the server has it now, or says what stands in the way and resolves with null.
 */
export function useWayOut() {
  const { refetch } = useAccount({ enabled: false });
  return async (way) => {
    const { data: account } = await refetch({ throwOnError: true });
    const obstacle = account.obstacles?.[way];
    if (!obstacle) return account;
    await tell(describeObstacle(obstacle));
    return null;
  };
}

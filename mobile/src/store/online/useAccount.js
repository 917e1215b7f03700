import { useQuery } from '@tanstack/react-query';

import { getAccount } from '../../api/teamCalls';
import { queryKeys } from './queryKeys';

/** What `GET /me` knows and the saved profile does not. */
export const useAccount = (options) =>
  useQuery({
    queryKey: queryKeys.account,
    queryFn: getAccount,
    refetchOnMount: 'always',
    ...options,
  });

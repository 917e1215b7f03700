import { useQuery } from '@tanstack/react-query';

import { getAbout } from '../../api/serverCalls';
import { queryKeys } from './queryKeys';

/** False once the server has said that it is closed to new teams. Until then its refusal would say so. */
export function useTakesNewTeams() {
  const { data } = useQuery({
    queryKey: queryKeys.about,
    queryFn: () => getAbout(),
    meta: { saved: false },
  });
  return data?.newTeams !== false;
}

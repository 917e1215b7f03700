import { useQuery } from '@tanstack/react-query';

import { getAbout } from '../../api/serverCalls';

/** False once the server has said that it is closed to new teams. Until then its refusal would say so. */
export function useTakesNewTeams() {
  const { data } = useQuery({
    queryKey: ['about'],
    queryFn: () => getAbout(),
    meta: { saved: false },
  });
  return data?.newTeams !== false;
}

import { useQueryClient } from '@tanstack/react-query';

import { postSettings } from '../../api/teamCalls';
import { useSession } from '../session/SessionContext';

/** Returns a function that reads everything again: hours, zone and closing day shape nearly every reply. */
export function useTeamRefresh() {
  const { refresh } = useSession();
  const queryClient = useQueryClient();
  return async () => {
    await refresh();
    queryClient.invalidateQueries();
  };
}

/** Returns `change(settings)`, which resolves with the organization. */
export function useSettingsChange() {
  const { engine } = useSession();
  const refreshTeam = useTeamRefresh();
  return async (changes) => {
    const org = await postSettings(changes);
    await engine.remember({ settingsSavedFor: org.id });
    await refreshTeam();
    return org;
  };
}

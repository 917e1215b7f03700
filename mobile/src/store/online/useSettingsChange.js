import { useQueryClient } from '@tanstack/react-query';

import { postSettings } from '../../api/teamCalls';
import { useSession } from '../session/SessionContext';

/** Returns `change(settings)`, which resolves with the organization. */
export function useSettingsChange() {
  const { engine } = useSession();
  const queryClient = useQueryClient();
  return async (changes) => {
    const org = await postSettings(changes);
    await engine.confirmProfile({ org });
    await engine.remember({ settingsSavedFor: org.id });
    // Hours, zone and closing day shape nearly every reply.
    queryClient.invalidateQueries();
    return org;
  };
}

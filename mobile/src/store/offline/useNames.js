import { siteDirectoryOf } from '@team-attendance/rules';
import { useMemo } from 'react';

import { knownSitesOf } from '../../taps/labels';
import { nameOfUnknown } from '../../words/sites';
import { useSession } from '../session/SessionContext';
import { useEngineState } from './useEngineState';

/** `siteOf(id)` gives `{id, name, color}`, for "No site" too. `vehicleName(id)` is null for none. */
export function useNames() {
  const { vehicles } = useSession();
  const sites = useEngineState(knownSitesOf);
  return useMemo(
    () => ({
      siteOf(id) {
        const site = siteDirectoryOf(sites).siteOf(id);
        return site.name ? site : { ...site, name: nameOfUnknown(id) };
      },
      vehicleName: (id) =>
        id ? (vehicles.find((vehicle) => vehicle.id === id)?.name ?? nameOfUnknown(id)) : null,
    }),
    [sites, vehicles],
  );
}

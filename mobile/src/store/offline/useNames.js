import { NOT_YET_KNOWN, siteDirectoryOf } from '@team-attendance/rules';
import { useMemo } from 'react';

import { knownSitesOf } from '../../taps/labels';
import { useSession } from '../session/SessionContext';
import { useEngineState } from './useEngineState';

/** `siteOf(id)` gives `{id, name, color}`, for "No site" too. `vehicleName(id)` is null for none. */
export function useNames() {
  const { vehicles } = useSession();
  const sites = useEngineState(knownSitesOf);
  return useMemo(
    () => ({
      siteOf: siteDirectoryOf(sites).siteOf,
      vehicleName: (id) =>
        id ? (vehicles.find((vehicle) => vehicle.id === id)?.name ?? NOT_YET_KNOWN) : null,
    }),
    [sites, vehicles],
  );
}

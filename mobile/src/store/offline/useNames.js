import { colorOfSite, NO_SITE_NAME } from '@team-attendance/rules';
import { useMemo } from 'react';

import { useSession } from '../session/SessionContext';

// Another admin may have added it since this phone last fetched the lists.
const NOT_YET_KNOWN = 'Not synced yet';

/** `siteOf(id)` gives `{id, name, color}`, for "No site" too. `vehicleName(id)` is null for none. */
export function useNames() {
  const { sites, vehicles } = useSession();
  return useMemo(() => {
    const sitesById = new Map(sites.map((site) => [site.id, site]));
    return {
      siteOf(id = null) {
        const site = sitesById.get(id);
        const name = site?.name ?? (id ? NOT_YET_KNOWN : NO_SITE_NAME);
        return { id, name, color: colorOfSite(site) };
      },
      vehicleName: (id) =>
        id ? (vehicles.find((vehicle) => vehicle.id === id)?.name ?? NOT_YET_KNOWN) : null,
    };
  }, [sites, vehicles]);
}

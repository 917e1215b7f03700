import { useNames } from '../offline/useNames';
import { useSitePicker } from '../offline/useSitePicker';
import { useSession } from '../session/SessionContext';

const LIKELY_SITES = 3;

/**
 * What a draft chooses from and names things by. Archived sites are offered, since the day may be
 * from before. `likelySites` are where the member's `punches` were last, and then the picker's first.
 */
export function useCorrectionCatalog(changes, punches = []) {
  const { vehicles } = useSession();
  const names = useNames();
  const sites = useSitePicker({ withArchived: true });

  function siteOf(id) {
    const siteName = changes.find(({ siteId }) => siteId === id)?.siteName;
    return siteName ? { ...names.siteOf(id), name: siteName } : names.siteOf(id);
  }

  const visited = punches.map(({ siteId }) => siteId).reverse();
  const listed = sites.slice(0, LIKELY_SITES).filter(({ archived }) => !archived);
  const likelyIds = new Set([...visited, ...listed.map(({ id }) => id)].filter(Boolean));
  const likelySites = [...likelyIds].slice(0, LIKELY_SITES).map(siteOf);
  return { ...names, siteOf, sites, vehicles, likelySites };
}

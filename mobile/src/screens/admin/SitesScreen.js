import { colorOfSite, SITE_FIELDS, siteDirectoryOf } from '@team-attendance/rules';

import { confirm, explainFailure, toast } from '../../components/ui';
import { useCatalog, useNamings, useSitePunches } from '../../store/online/useCatalog';
import { useSession } from '../../store/session/SessionContext';
import { formatCount } from '../../words/format';
import { addressBeside, describeNaming } from '../../words/sites';
import CatalogScreen from './CatalogScreen';
import SiteForm from './SiteForm';

const SITES = {
  plural: 'sites',
  noun: 'site',
  icon: 'location',
  purpose: 'Add the places where your crew works, and their hours are totalled for each one.',
  fields: SITE_FIELDS,
  Fields: SiteForm,
  colorOf: colorOfSite,
};

export default function SitesScreen({ route }) {
  const { org } = useSession();
  const { fixesAt, measure } = useSitePunches();
  const catalog = useCatalog('sites');
  const sites = catalog.query.data ?? [];
  const namingOf = useNamings(sites);

  function describe({ id, address, provisional }) {
    const title = siteDirectoryOf(sites).siteOf(id).name;
    const naming = provisional && namingOf(id);
    return { title, detail: naming ? describeNaming(naming) : addressBeside(title, address) };
  }

  async function offerToMeasure(site) {
    const { count } = await fixesAt(site.id);
    if (count === 0) return;
    const agreed = await confirm({
      title: 'Measure past punches again?',
      text: `${formatCount(count, 'punch', 'punches')} at ${site.name} can be measured from the new pin. If the site itself has moved, keep them as they are. No hours change.`,
      confirmTitle: 'Measure again',
      cancelTitle: 'Keep as they are',
    });
    if (!agreed) return;
    await measure(site.id);
    toast('Distances measured again');
  }

  function onChanged(site, { lat, lng }) {
    const isPinMoved = typeof (lat ?? lng) === 'number';
    if (!isPinMoved || !org.locationEnabled) return;
    offerToMeasure(site).catch((error) =>
      toast(`The pin is saved. Past punches: ${explainFailure(error)}`, 'red'),
    );
  }

  return (
    <CatalogScreen
      kind={SITES}
      catalog={catalog}
      describe={describe}
      startAdding={route.params?.adding}
      onChanged={onChanged}
    />
  );
}

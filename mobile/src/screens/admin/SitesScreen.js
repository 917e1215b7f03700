import { plural, t } from '@lingui/core/macro';
import { colorOfSite, SITE_FIELDS, siteDirectoryOf } from '@team-attendance/rules';

import { confirm, explainFailure, toast } from '../../components/ui';
import { useCatalog, useNamings, useSitePunches } from '../../store/online/useCatalog';
import { useSession } from '../../store/session/SessionContext';
import { addressBeside, describeNaming } from '../../words/sites';
import CatalogScreen from './CatalogScreen';
import SiteForm from './SiteForm';

const siteKind = () => ({
  words: {
    search: t`Search sites`,
    noMatch: t`No site matches`,
    none: t`No sites yet`,
    purpose: t`Add the places where your crew works, and their hours are totalled for each one.`,
    add: t`Add site`,
    create: t`New site`,
    edit: t`Edit site`,
    archiving: t`An archived site cannot be picked, and keeps its hours.`,
  },
  icon: 'location',
  fields: SITE_FIELDS,
  Fields: SiteForm,
  colorOf: colorOfSite,
});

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

  async function offerToMeasure({ id, name }) {
    const { count } = await fixesAt(id);
    if (count === 0) return;
    const agreed = await confirm({
      title: t`Measure past punches again?`,
      text: [
        plural(count, {
          one: `# punch at ${name} can be measured from the new pin.`,
          other: `# punches at ${name} can be measured from the new pin.`,
        }),
        t`If the site itself has moved, keep them as they are. No hours change.`,
      ].join(' '),
      confirmTitle: t`Measure again`,
      cancelTitle: t`Keep as they are`,
    });
    if (!agreed) return;
    await measure(id);
    toast(t`Distances measured again`);
  }

  function onChanged(site, { lat, lng }) {
    const isPinMoved = typeof (lat ?? lng) === 'number';
    if (!isPinMoved || !org.locationEnabled) return;
    offerToMeasure(site).catch((error) =>
      toast(
        [t`The pin is saved, but past punches were not measured.`, explainFailure(error)].join(' '),
        'red',
      ),
    );
  }

  return (
    <CatalogScreen
      kind={siteKind()}
      catalog={catalog}
      describe={describe}
      startAdding={route.params?.adding}
      onChanged={onChanged}
    />
  );
}

import { colorOfSite, fields } from '@team-attendance/rules';

import CatalogScreen from './CatalogScreen';
import SiteForm from './SiteForm';

const SITES = {
  plural: 'sites',
  noun: 'site',
  icon: 'location',
  purpose: 'Add the places where your crew works, and their hours are totalled for each one.',
  rules: { name: fields.siteName, address: fields.address, lat: fields.lat, lng: fields.lng },
  Fields: SiteForm,
  detailOf: (site) => site.address,
  colorOf: colorOfSite,
};

export default function SitesScreen({ route }) {
  return <CatalogScreen kind={SITES} startAdding={route.params?.adding} />;
}

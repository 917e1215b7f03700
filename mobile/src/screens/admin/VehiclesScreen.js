import { t } from '@lingui/core/macro';
import { VEHICLE_FIELDS } from '@team-attendance/rules';

import VehicleFields from '../../components/catalog/VehicleFields';
import { useCatalog } from '../../store/online/useCatalog';
import CatalogScreen from './CatalogScreen';

const vehicleKind = () => ({
  words: {
    search: t`Search vehicles`,
    noMatch: t`No vehicle matches`,
    none: t`No vehicles yet`,
    purpose: t`Add your vans and trucks, and the crew can record which one they used.`,
    add: t`Add vehicle`,
    create: t`New vehicle`,
    edit: t`Edit vehicle`,
    archiving: t`An archived vehicle cannot be picked, and keeps its hours.`,
  },
  icon: 'car',
  fields: VEHICLE_FIELDS,
  Fields: VehicleFields,
});

const describe = ({ name, plate }) => ({ title: name, detail: plate });

export default function VehiclesScreen() {
  return (
    <CatalogScreen kind={vehicleKind()} catalog={useCatalog('vehicles')} describe={describe} />
  );
}

import { VEHICLE_FIELDS } from '@team-attendance/rules';

import VehicleFields from '../../components/catalog/VehicleFields';
import { useCatalog } from '../../store/online/useCatalog';
import CatalogScreen from './CatalogScreen';

const VEHICLES = {
  plural: 'vehicles',
  noun: 'vehicle',
  icon: 'car',
  purpose: 'Add your vans and trucks, and the crew can record which one they used.',
  fields: VEHICLE_FIELDS,
  Fields: VehicleFields,
};

const describe = ({ name, plate }) => ({ title: name, detail: plate });

export default function VehiclesScreen() {
  return <CatalogScreen kind={VEHICLES} catalog={useCatalog('vehicles')} describe={describe} />;
}

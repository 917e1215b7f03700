import { VEHICLE_FIELDS } from '@team-attendance/rules';

import VehicleFields from '../../components/catalog/VehicleFields';
import CatalogScreen from './CatalogScreen';

const VEHICLES = {
  plural: 'vehicles',
  noun: 'vehicle',
  icon: 'car',
  purpose: 'Add your vans and trucks, and the crew can record which one they used.',
  fields: VEHICLE_FIELDS,
  Fields: VehicleFields,
  detailOf: (vehicle) => vehicle.plate,
};

export default function VehiclesScreen() {
  return <CatalogScreen kind={VEHICLES} />;
}

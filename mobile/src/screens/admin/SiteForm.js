import SiteFields from '../../components/catalog/SiteFields';
import PositionFields from '../../components/map/PositionFields';
import { useSitePlacing } from '../../store/days/useMapData';

export default function SiteForm({ form }) {
  const { sites, startFrom, findPlaces } = useSitePlacing();
  return (
    <>
      <SiteFields form={form} />
      <PositionFields form={form} sites={sites} startFrom={startFrom} onFindPlaces={findPlaces} />
    </>
  );
}

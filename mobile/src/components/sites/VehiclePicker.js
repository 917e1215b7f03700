import { t } from '@lingui/core/macro';

import { ListRow, Sheet } from '../ui';

/** Chooses among the team's active `vehicles`, or null for none. The caller closes it. */
export default function VehiclePicker({ vehicles, currentId, onPick, onClose }) {
  const active = vehicles.filter((vehicle) => !vehicle.archived);
  const list = {
    data: [{ id: null, name: t({ message: 'None', context: 'vehicle' }) }, ...active],
    keyExtractor: ({ id }) => id ?? 'none',
    renderItem: ({ item: { id, name, plate } }) => (
      <ListRow
        icon={id ? 'car' : 'walk'}
        tone={id ? 'navy' : 'grey'}
        title={name}
        detail={plate}
        selected={id === currentId}
        onPress={() => onPick(id)}
      />
    ),
  };
  return (
    <Sheet
      icon="car-outline"
      title={t`Choose a vehicle`}
      detail={active.length === 0 && t`No vehicles yet. An admin adds them.`}
      list={list}
      onClose={onClose}
    />
  );
}

import { fields, hasPosition, problemWith, refuseInput } from '@team-attendance/rules';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { Banner, Button, Row, SIGNED_KEYPAD, Text, TextField, useAction } from '../ui';
import PlaceChoices from './PlaceChoices';
import PlaceMap from './PlaceMap';

const AXES = { lat: 'Latitude', lng: 'Longitude' };
const OTHER_AXIS = { lat: 'lng', lng: 'lat' };

const readAxis = (axis, typed) => (problemWith(fields[axis], typed) ? null : fields[axis](typed));

/** A site form's `lat` and `lng`: found from its `address`, dragged, or typed. */
export default function PositionFields({ form, sites, startFrom, onFindPlaces }) {
  const { control } = form;
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });
  const [places, setPlaces] = useState(null);
  const [town, setTown] = useState(null);
  const position = { lat: readAxis('lat', lat), lng: readAxis('lng', lng) };

  function moveTo(place) {
    const rounded = (axis) => String(Number(place[axis].toFixed(6)));
    Object.keys(AXES).forEach((axis) => form.setValue(axis, rounded(axis), { shouldDirty: true }));
    form.clearErrors(Object.keys(AXES));
    setPlaces(null);
  }

  function chooseTown(place) {
    moveTo(place);
    setTown(place);
  }

  const search = useAction(async () => {
    Keyboard.dismiss();
    const address = fields.address(form.getValues('address'));
    setPlaces(await onFindPlaces(address ?? refuseInput('Enter the address first.')));
  });

  const ruleFor = (axis) => (typed) => {
    const hasOther = readAxis(OTHER_AXIS[axis], form.getValues(OTHER_AXIS[axis])) !== null;
    if (fields[axis](typed) === null && hasOther) refuseInput('Give both, or neither.');
  };

  return (
    <>
      <Row gap={spacing.sm}>
        <Button grow variant="secondary" title="Find address" {...search} />
        {!hasPosition(position) && (
          <Button grow variant="secondary" title="Drop a pin" onPress={() => moveTo(startFrom)} />
        )}
      </Row>
      {places && <PlaceChoices places={places} onChoose={chooseTown} />}
      {town?.lat === position.lat && town.lng === position.lng && (
        <Banner
          tone="amber"
          text={`This is the centre of ${town.name}. Drag the pin to the site, or type its position.`}
        />
      )}
      {hasPosition(position) && (
        <PlaceMap
          label="The site's pin. Drag it, or type the position below."
          pins={[{ id: 'site', ...position, color: colors.red }]}
          sites={sites}
          focus={[position]}
          onMove={moveTo}
        />
      )}
      <Row style={styles.axes}>
        {Object.entries(AXES).map(([axis, label]) => (
          <TextField
            key={axis}
            grow
            control={control}
            name={axis}
            label={label}
            placeholder="Optional"
            rule={ruleFor(axis)}
            keyboardType={SIGNED_KEYPAD}
          />
        ))}
      </Row>
      <Text variant="detail">A punch's distance is measured from this position.</Text>
    </>
  );
}

const styles = StyleSheet.create({ axes: { alignItems: 'flex-start' } });

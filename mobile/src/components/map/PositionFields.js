import {
  fields,
  hasPosition,
  problemWith,
  readPosition,
  refuseInput,
} from '@team-attendance/rules';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { Banner, Button, Row, SIGNED_KEYPAD, Text, TextField, useAction } from '../ui';
import PlaceChoices from './PlaceChoices';
import PlaceMap from './PlaceMap';

const AXES = { lat: 'Latitude', lng: 'Longitude' };
const OTHER_AXIS = { lat: 'lng', lng: 'lat' };
const START_WORDS = {
  crew: () => 'This is where the crew has clocked in.',
  town: ({ name }) => `This is the centre of ${name}.`,
  site: ({ name }) => `With no address to go by, the map starts at ${name}.`,
};

const readAxis = (axis, typed) => (problemWith(fields[axis], typed) ? null : fields[axis](typed));

/**
 * A site form's `lat` and `lng`: found from its `address`, dragged, pasted or typed. A dropped pin
 * waits at what `onFindStart(address)` gives, and is no position until someone places it.
 */
export default function PositionFields({ form, sites, onFindPlaces, onFindStart }) {
  const { control } = form;
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });
  const [places, setPlaces] = useState(null);
  const [town, setTown] = useState(null);
  const [start, setStart] = useState(null);
  const position = { lat: readAxis('lat', lat), lng: readAxis('lng', lng) };
  const isPlaced = hasPosition(position);
  const pin = isPlaced ? position : start;
  const typedAddress = () => fields.address(form.getValues('address'));

  function moveTo(place) {
    const rounded = (axis) => String(Number(place[axis].toFixed(6)));
    Object.keys(AXES).forEach((axis) => form.setValue(axis, rounded(axis), { shouldDirty: true }));
    form.clearErrors(Object.keys(AXES));
    setPlaces(null);
    setStart(null);
  }

  function chooseTown(place) {
    moveTo(place);
    setTown(place);
  }

  /** True if `text` was a whole position, which the pin now has. */
  function takePosition(text) {
    const place = readPosition(text);
    if (place) moveTo(place);
    return Boolean(place);
  }

  function type(axis, text) {
    // Typed a key at a time, "53.5, 9" is not yet the whole of it.
    const isPasted = Math.abs(text.length - form.getValues(axis).length) > 1;
    if (isPasted && takePosition(text)) return;
    form.setValue(axis, text, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
  }

  const search = useAction(async () => {
    Keyboard.dismiss();
    const address = typedAddress() ?? refuseInput('Enter the address first.');
    if (!takePosition(address)) setPlaces(await onFindPlaces(address));
  });

  const drop = useAction(async () => {
    Keyboard.dismiss();
    const found = await onFindStart(typedAddress());
    setStart(found ?? refuseInput('Enter an address with its town, or paste the position.'));
    setPlaces(null);
  });

  const ruleFor = (axis) => (typed) => {
    const hasOther = readAxis(OTHER_AXIS[axis], form.getValues(OTHER_AXIS[axis])) !== null;
    if (fields[axis](typed) === null && hasOther) refuseInput('Give both, or neither.');
  };

  return (
    <>
      <Row gap={spacing.sm}>
        <Button grow variant="secondary" title="Find address" {...search} />
        {!isPlaced && <Button grow variant="secondary" title="Drop a pin" {...drop} />}
      </Row>
      {places && <PlaceChoices places={places} onChoose={chooseTown} />}
      {town?.lat === position.lat && town.lng === position.lng && (
        <Banner
          tone="amber"
          text={`${START_WORDS.town(town)} Drag the pin to the site, or type its position.`}
        />
      )}
      {!isPlaced && start && (
        <Banner
          tone="amber"
          title="Not placed yet"
          text={`${START_WORDS[start.from](start)} Drag the pin to the site.`}
          action={start.from === 'crew' && { title: 'Put it here', onPress: () => moveTo(start) }}
        />
      )}
      {pin && (
        <PlaceMap
          label="The site's pin. Drag it, or type the position below."
          pins={[{ id: 'site', ...pin, color: isPlaced ? colors.red : colors.detail }]}
          sites={sites}
          focus={[pin]}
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
            onChangeText={(text) => type(axis, text)}
            onBlur={() => takePosition(form.getValues(axis))}
          />
        ))}
      </Row>
      <Text variant="detail">
        A punch's distance is measured from here. You can paste both numbers into either field.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ axes: { alignItems: 'flex-start' } });

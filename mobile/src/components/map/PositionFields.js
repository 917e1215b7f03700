import { t } from '@lingui/core/macro';
import {
  fields,
  foldForSearch,
  hasPosition,
  problemWith,
  readPosition,
  refuseInput,
} from '@team-attendance/rules';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { loadStreetMaps } from '../../platform/streetMaps';
import { Banner, Button, Row, SIGNED_KEYPAD, Text, TextField, useAction } from '../ui';
import PlaceChoices from './PlaceChoices';
import PlaceMap from './PlaceMap';

const OTHER_AXIS = { lat: 'lng', lng: 'lat' };
const START_WORDS = {
  crew: () => t`This is where the crew has clocked in.`,
  town: ({ name }) => t`This is the centre of ${name}.`,
  site: ({ name }) => t`With no address to go by, the map starts at ${name}.`,
};

const readAxis = (axis, typed) => (problemWith(fields[axis], typed) ? null : fields[axis](typed));

/**
 * A site form's `lat` and `lng`, from what `placing` finds (see useSitePlacing), or pasted, typed or
 * dragged. A dropped pin is no position until someone places it.
 */
export default function PositionFields({ form, sites, placing }) {
  const { control } = form;
  const [lat, lng, address] = useWatch({ control, name: ['lat', 'lng', 'address'] });
  const [places, setPlaces] = useState(null);
  const [town, setTown] = useState(null);
  const [start, setStart] = useState(null);
  // Without streets there is little to drag a pin to, so the drawing waits until it is asked for.
  const [showsMap, setShowsMap] = useState(() => Boolean(loadStreetMaps()));
  const [pinnedAddress, setPinnedAddress] = useState(address);
  const position = { lat: readAxis('lat', lat), lng: readAxis('lng', lng) };
  const isPlaced = hasPosition(position);
  const pin = isPlaced ? position : start;
  const isLeftBehind =
    isPlaced && Boolean(pinnedAddress) && foldForSearch(address) !== foldForSearch(pinnedAddress);
  const typedAddress = () => fields.address(form.getValues('address'));

  const keepPin = () => setPinnedAddress(form.getValues('address'));

  /** With no `place`, the site has no position. */
  function moveTo(place) {
    const rounded = (axis) => (place ? String(Number(place[axis].toFixed(6))) : '');
    Object.keys(OTHER_AXIS).forEach((axis) =>
      form.setValue(axis, rounded(axis), { shouldDirty: true }),
    );
    form.clearErrors(Object.keys(OTHER_AXIS));
    setPlaces(null);
    setStart(null);
    keepPin();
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
    keepPin();
  }

  const search = useAction(async () => {
    Keyboard.dismiss();
    const asked = typedAddress() ?? refuseInput(t`Enter the address first.`);
    if (!takePosition(asked)) setPlaces(await placing.findPlaces(asked));
  });

  const drop = useAction(async () => {
    Keyboard.dismiss();
    const found = isPlaced ? position : await placing.findStart(typedAddress());
    if (!found) refuseInput(t`Enter an address with its town, or paste the position.`);
    setStart(isPlaced ? null : found);
    setPlaces(null);
    setShowsMap(true);
  });

  const locate = useAction(async () => moveTo(await placing.findHere()));

  const ruleFor = (axis) => (typed) => {
    const hasOther = readAxis(OTHER_AXIS[axis], form.getValues(OTHER_AXIS[axis])) !== null;
    if (fields[axis](typed) === null && hasOther) refuseInput(t`Give both, or neither.`);
  };

  return (
    <>
      {isLeftBehind && (
        <Banner
          tone="amber"
          text={t`The address has changed, but the pin is still at the old one.`}
          action={{ title: t`Remove the pin`, onPress: () => moveTo(null) }}
          otherAction={{ title: t`Keep it`, onPress: keepPin }}
        />
      )}
      <Text variant="label">{t`Position`}</Text>
      <Button variant="secondary" icon="locate-outline" title={t`Use where I am now`} {...locate} />
      {placing.crewPosition && (
        <Button
          variant="secondary"
          icon="people-outline"
          title={t`Use where the crew clocks in`}
          onPress={() => moveTo(placing.crewPosition)}
        />
      )}
      <Row style={styles.axes}>
        {Object.entries({ lat: t`Latitude`, lng: t`Longitude` }).map(([axis, label]) => (
          <TextField
            key={axis}
            grow
            control={control}
            name={axis}
            label={label}
            placeholder={t`Optional`}
            rule={ruleFor(axis)}
            keyboardType={SIGNED_KEYPAD}
            onChangeText={(text) => type(axis, text)}
            onBlur={() => takePosition(form.getValues(axis))}
          />
        ))}
      </Row>
      <Text variant="detail">{t`A punch's distance is measured from here. You can copy both numbers from a maps app, and paste them into either field.`}</Text>
      <Row gap={spacing.sm}>
        <Button grow variant="secondary" title={t`Find address`} {...search} />
        {!(pin && showsMap) && (
          <Button
            grow
            variant="secondary"
            title={pin ? t`Move the pin` : t`Drop a pin`}
            {...drop}
          />
        )}
      </Row>
      {places && <PlaceChoices places={places} onChoose={chooseTown} />}
      {town?.lat === position.lat && town.lng === position.lng && (
        <Banner
          tone="amber"
          title={START_WORDS.town(town)}
          text={
            showsMap
              ? t`Drag the pin to the site.`
              : t`Paste the exact position, or set it at the site.`
          }
        />
      )}
      {!isPlaced && start && (
        <Banner
          tone="amber"
          title={t`Not placed yet`}
          text={[START_WORDS[start.from](start), t`Drag the pin to the site.`].join(' ')}
        />
      )}
      {pin && showsMap && (
        <PlaceMap
          label={t`The site's pin. Drag it, or type the position above.`}
          pins={[{ id: 'site', ...pin, color: isPlaced ? colors.red : colors.detail }]}
          sites={sites}
          focus={[pin]}
          onMove={moveTo}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ axes: { alignItems: 'flex-start' } });

import { plural, t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Banner, ListRow, Text } from '../ui';

// The population tells apart namesakes in one country.
const detailOf = ({ region, country, population }) =>
  [region, country, population > 0 && plural(population, { one: '# person', other: '# people' })]
    .filter(Boolean)
    .join(' · ');

export default function PlaceChoices({ places, onChoose }) {
  if (places.length === 0) {
    return (
      <Banner
        tone="amber"
        title={t`No town found`}
        text={t`Add the town to the address, or give the position another way.`}
      />
    );
  }
  return (
    <View style={styles.choices}>
      <Text variant="label">{t`Town centres`}</Text>
      {places.map((place) => (
        <ListRow
          key={place.id}
          flat
          icon="map-outline"
          title={place.name}
          detail={detailOf(place)}
          onPress={() => onChoose(place)}
        />
      ))}
      <Text variant="detail">{t`Places from GeoNames (geonames.org), CC BY 4.0`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ choices: { gap: spacing.xs } });

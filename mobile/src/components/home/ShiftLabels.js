import { colorOfSite, NO_SITE_NAME } from '@team-attendance/rules';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { Button, Icon, IconTile, Row, Text, Touchable } from '../ui';
import LabelButton from './LabelButton';

/**
 * The site, vehicle and work type of the open `segment`, or of the next shift if there is none.
 * `onChange` gets the name of the one to change.
 */
export default function ShiftLabels({ site, vehicle, workType, segment, onChange }) {
  const siteName = site?.name ?? NO_SITE_NAME;
  const isTravel = segment?.kind === 'travel';
  const siteWords = (
    <>
      <IconTile icon={isTravel ? 'navigate' : 'location'} color={colorOfSite(site)} />
      <View style={styles.words}>
        <Text variant="label">{isTravel ? 'Heading to' : 'Site'}</Text>
        <Text variant="heading" numberOfLines={2}>
          {siteName}
        </Text>
      </View>
    </>
  );

  return (
    <View style={styles.labels}>
      {segment ? (
        <View style={styles.site}>
          {siteWords}
          <Button
            variant="quiet"
            title="Wrong site?"
            onPress={() => onChange('site')}
            style={styles.wrongSite}
          />
        </View>
      ) : (
        <Touchable label={`Site: ${siteName}`} onPress={() => onChange('site')} style={styles.site}>
          {siteWords}
          <Text variant="strong" color={colors.primary}>
            {site ? 'Change' : 'Choose'}
          </Text>
          <Icon name="chevron-forward" size={16} />
        </Touchable>
      )}
      <Row gap={spacing.sm}>
        <LabelButton
          icon="car-outline"
          label="Vehicle"
          value={vehicle?.name}
          onPress={() => onChange('vehicle')}
        />
        <LabelButton
          icon="hammer-outline"
          label="Work type"
          value={workType}
          onPress={() => onChange('workType')}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { gap: spacing.md },
  site: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  words: { flex: 1, marginStart: spacing.sm },
  wrongSite: { maxWidth: '40%', paddingHorizontal: 0 },
});

import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { shorten } from '../../words/format';
import { Button, Icon, IconTile, Text, Touchable, useRoom } from '../ui';

// A longer name is set smaller, since its end is often what tells two sites apart.
const SHORT_NAME = 20;
// A name that would take too many lines loses its middle, and leaves the buttons in view.
const NARROW_LINES = 36;
const WIDE_LINES = 54;
const KEPT_END = 12;

/** The site of the open segment, which is of this `kind`, or else of the next shift. `onOpen` gets 'site'. */
export default memo(function ShiftSite({ kind, onOpen, ...site }) {
  const onChange = () => onOpen('site');
  const { isNarrow, isCramped } = useRoom();
  const siteName = site.name;
  const isTravel = kind === 'travel';
  const isLong = siteName.length > SHORT_NAME;
  const hasTile = !isCramped && !(isNarrow && isLong);
  const words = (
    <>
      {hasTile && <IconTile icon={isTravel ? 'navigate' : 'location'} color={site.color} />}
      <View style={[styles.words, hasTile && styles.afterTile]}>
        <Text variant="label">{isTravel ? t`Heading to` : t`Site`}</Text>
        <Text variant={isLong ? 'strong' : 'heading'} maxFontSizeMultiplier={1.6}>
          {shorten(siteName, isNarrow ? NARROW_LINES : WIDE_LINES, KEPT_END)}
        </Text>
      </View>
    </>
  );

  if (kind) {
    return (
      <View style={styles.site}>
        {words}
        <Button
          variant="quiet"
          title={t`Wrong site?`}
          onPress={onChange}
          style={styles.wrongSite}
        />
      </View>
    );
  }
  return (
    <Touchable label={t`Site: ${siteName}`} onPress={onChange} style={styles.site}>
      {words}
      {!isCramped && (
        <Text variant="strong" color={colors.primary}>
          {site.id ? t`Change` : t`Choose`}
        </Text>
      )}
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  site: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  words: { flex: 1 },
  afterTile: { marginStart: spacing.sm },
  wrongSite: { maxWidth: '36%', paddingHorizontal: 0 },
});

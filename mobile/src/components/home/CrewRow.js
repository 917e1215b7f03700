import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { namesOf, withCount } from '../../words/crew';
import { Button, Icon, Row, Text, Touchable, useRoom } from '../ui';

function wordsOf({ companions, lastCrew, withMe }, isOffering) {
  if (isOffering) return [t`Last crew`, namesOf(lastCrew)];
  if (companions.length === 0) return [t`With you`, t`Nobody`];
  return [withMe ? t`With you` : t`Crew, without you`, namesOf(companions)];
}

/** Who the buttons go for (see useCrew). Before a shift it offers the last crew, with every name in full. */
export default function CrewRow({ crew, onOpen, onTakeLast }) {
  const { isCramped } = useRoom();
  const { companions, lastCrew, isUnderWay } = crew;
  const isOffering = !isUnderWay && companions.length === 0 && lastCrew.length > 0;
  const [label, names] = wordsOf(crew, isOffering);
  return (
    <Row gap={spacing.sm}>
      <Touchable label={`${label}: ${names}`} onPress={() => onOpen()} style={styles.row}>
        {!isCramped && (
          <Icon name={companions.length > 0 ? 'people' : 'people-outline'} size={24} />
        )}
        <View style={styles.words}>
          <Text variant="label" numberOfLines={1}>
            {label}
          </Text>
          <Text
            variant={companions.length > 0 ? 'strong' : 'body'}
            numberOfLines={isUnderWay ? 1 : undefined}
          >
            {names}
          </Text>
        </View>
        {!isOffering && !isCramped && (
          <Text variant="strong" color={colors.primary}>
            {companions.length > 0 ? t`Change` : t`Choose`}
          </Text>
        )}
        {!isOffering && <Icon name="chevron-forward" size={16} />}
      </Touchable>
      {isOffering && (
        <Button
          variant="secondary"
          title={withCount(t`Take along`, lastCrew.length)}
          onPress={onTakeLast}
          style={styles.take}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  words: { flex: 1 },
  take: { maxWidth: '45%', paddingVertical: 0 },
});

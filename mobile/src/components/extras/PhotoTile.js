import { t } from '@lingui/core/macro';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { Icon, Pill, Touchable } from '../ui';

export default function PhotoTile({ photo: { picture, uploadState }, name, onPress }) {
  const isPending = uploadState === 'pending';
  return (
    <Touchable label={isPending ? t`${name}, pending` : name} onPress={onPress} style={styles.tile}>
      {picture.data && <Image source={{ uri: picture.data }} style={StyleSheet.absoluteFill} />}
      {picture.isPending && <ActivityIndicator aria-hidden color={colors.primary} />}
      {picture.isLoadingError && <Icon name="cloud-offline-outline" color={colors.detail} />}
      {isPending && <Pill tone="amber" text={t`Pending`} style={styles.mark} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '30%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.tint,
  },
  mark: { position: 'absolute', bottom: spacing.xs, alignSelf: 'center' },
});

import { t } from '@lingui/core/macro';
import { Image, StyleSheet, useWindowDimensions } from 'react-native';

import { colors, radii } from '../../constants/theme';
import { Button, confirm, QueryState, Sheet, useAction } from '../ui';

const SHARE_OF_SCREEN = 0.55;
const removalQuestion = () => ({
  title: t`Remove this photo?`,
  text: t`This cannot be undone.`,
  confirmTitle: t`Remove`,
  danger: true,
});

export default function PhotoSheet({ photo, name, onRemove, onClose }) {
  const height = useWindowDimensions().height * SHARE_OF_SCREEN;
  const removal = useAction(async () => {
    if (await confirm(removalQuestion())) await onRemove();
  });
  return (
    <Sheet
      title={name}
      detail={photo.uploadState === 'pending' && t`Saved on this phone, and waiting to be sent`}
      icon="image-outline"
      onClose={onClose}
      footer={
        onRemove && (
          <Button
            grow
            variant="caution"
            icon="trash-outline"
            title={t`Remove photo`}
            {...removal}
          />
        )
      }
    >
      <QueryState query={photo.picture}>
        {(uri) => (
          <Image
            alt={name}
            aria-label={name}
            source={{ uri }}
            resizeMode="contain"
            style={[styles.picture, { height }]}
          />
        )}
      </QueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A light ground, on which a transparent picture's dark writing can be read.
  picture: { borderRadius: radii.control, backgroundColor: colors.tint },
});

import { t } from '@lingui/core/macro';
import { MAX_PHOTOS_PER_DAY } from '@team-attendance/rules';
import { useState } from 'react';

import { colors, spacing } from '../../constants/theme';
import { Button, Card, Pill, Row, Text, useAction } from '../ui';
import PhotoSheet from './PhotoSheet';
import PhotoTile from './PhotoTile';

const nameOf = (number) => t`Photo ${number}`;
const shareOf = (count, most) => t`${count} of ${most}`;

/** `photos` each have a `picture` query. Unless `canEdit`, they can only be viewed. */
export default function PhotoCard({ photos, canEdit, onCamera, onGallery, onRemove }) {
  const [openId, setOpenId] = useState(null);
  const camera = useAction(onCamera);
  const gallery = useAction(onGallery);
  const openIndex = photos.findIndex(({ id }) => id === openId);

  return (
    <Card
      title={t`Photos`}
      icon="images-outline"
      trailing={<Pill tone="grey" text={shareOf(photos.length, MAX_PHOTOS_PER_DAY)} />}
    >
      {photos.length === 0 ? (
        <Text color={colors.detail}>{t`No photos.`}</Text>
      ) : (
        <Row wrap gap={spacing.sm}>
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              name={nameOf(index + 1)}
              onPress={() => setOpenId(photo.id)}
            />
          ))}
        </Row>
      )}
      {canEdit && (
        <Row gap={spacing.sm}>
          <Button
            grow
            variant="secondary"
            icon="camera-outline"
            title={t`Camera`}
            label={t`Add photo from camera`}
            {...camera}
          />
          <Button
            grow
            variant="secondary"
            icon="image-outline"
            title={t`Gallery`}
            label={t`Add photo from gallery`}
            {...gallery}
          />
        </Row>
      )}
      {openIndex >= 0 && (
        <PhotoSheet
          photo={photos[openIndex]}
          name={nameOf(openIndex + 1)}
          onRemove={canEdit ? () => onRemove(openId) : undefined}
          onClose={() => setOpenId(null)}
        />
      )}
    </Card>
  );
}

import { MAX_PHOTOS_PER_DAY } from '@team-attendance/rules';
import { useState } from 'react';

import { colors, spacing } from '../../constants/theme';
import { Button, Card, Pill, Row, Text, useAction } from '../ui';
import PhotoSheet from './PhotoSheet';
import PhotoTile from './PhotoTile';

/** `photos` each have a `picture` query. Unless `canEdit`, they can only be viewed. */
export default function PhotoCard({ photos, canEdit, onCamera, onGallery, onRemove }) {
  const [openId, setOpenId] = useState(null);
  const camera = useAction(onCamera);
  const gallery = useAction(onGallery);
  const openIndex = photos.findIndex(({ id }) => id === openId);

  return (
    <Card
      title="Photos"
      icon="images-outline"
      trailing={<Pill tone="grey" text={`${photos.length} of ${MAX_PHOTOS_PER_DAY}`} />}
    >
      {photos.length === 0 ? (
        <Text color={colors.detail}>No photos.</Text>
      ) : (
        <Row wrap gap={spacing.sm}>
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              name={`Photo ${index + 1}`}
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
            title="Camera"
            label="Add photo from camera"
            {...camera}
          />
          <Button
            grow
            variant="secondary"
            icon="image-outline"
            title="Gallery"
            label="Add photo from gallery"
            {...gallery}
          />
        </Row>
      )}
      {openIndex >= 0 && (
        <PhotoSheet
          photo={photos[openIndex]}
          name={`Photo ${openIndex + 1}`}
          onRemove={canEdit ? () => onRemove(openId) : undefined}
          onClose={() => setOpenId(null)}
        />
      )}
    </Card>
  );
}

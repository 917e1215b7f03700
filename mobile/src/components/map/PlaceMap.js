import { t } from '@lingui/core/macro';
import { colorOfSite, hasPosition } from '@team-attendance/rules';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { loadStreetMaps } from '../../platform/streetMaps';
import { Text } from '../ui';
import { regionAround } from './mapFrame';
import ScaleDrawing from './ScaleDrawing';
import StreetMap from './StreetMap';

const HEIGHT = 288;
const SITE_RADIUS_M = 100;

/**
 * `pins` (`{id, lat, lng, color, title, mark?}`) and a circle for each of `sites`, framed around the
 * positions in `focus`. With `onMove(position)` the first pin can be dragged. `onOpen(pins)`
 * gets a tapped pin, or all those that lie too close together to draw apart.
 */
export default function PlaceMap({ label, pins, sites, focus, onMove, onOpen }) {
  const [tilesFailed, setTilesFailed] = useState(false);
  const giveUpOnTiles = useCallback(() => setTilesFailed(true), []);
  const maps = tilesFailed ? null : loadStreetMaps();
  const circles = sites
    .filter(hasPosition)
    .map((site) => ({ ...site, color: colorOfSite(site), radiusM: SITE_RADIUS_M }));
  const scene = { label, pins, circles, region: regionAround(focus), onMove, onOpen };

  return (
    <View style={styles.map}>
      <View style={styles.frame}>
        {maps ? (
          <StreetMap {...scene} maps={maps} onTilesFailed={giveUpOnTiles} />
        ) : (
          <ScaleDrawing {...scene} />
        )}
      </View>
      {!maps && (
        <Text variant="detail">
          {[
            tilesFailed && t`The street map did not load.`,
            t`Drawn to scale, north up.`,
            circles.length > 0 && t`Circles reach ${SITE_RADIUS_M} m from a site.`,
          ]
            .filter(Boolean)
            .join(' ')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { gap: spacing.sm },
  frame: {
    height: HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tint,
  },
});

import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

// The map reports tiles that have loaded, and never ones that have failed.
const TILE_WAIT_MS = 10_000;
const FAINT = '26';

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/** Google's map, from the loaded `maps` library. See PlaceMap. */
export default function StreetMap({
  maps,
  label,
  region,
  pins,
  circles,
  onMove,
  onOpen,
  onTilesFailed,
}) {
  const { default: MapView, Circle, Marker, PROVIDER_GOOGLE } = maps;
  const map = useRef(null);
  const [hasTiles, setHasTiles] = useState(false);
  const movedByHand = useRef(false);

  useEffect(() => {
    if (hasTiles) return undefined;
    const timer = setTimeout(onTilesFailed, TILE_WAIT_MS);
    return () => clearTimeout(timer);
  }, [hasTiles, onTilesFailed]);

  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  useEffect(() => {
    // Whoever drags the pin has chosen their own zoom.
    if (hasTiles && !movedByHand.current) {
      map.current.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
    }
    movedByHand.current = false;
  }, [hasTiles, latitude, longitude, latitudeDelta, longitudeDelta]);

  function move({ nativeEvent: { coordinate } }) {
    movedByHand.current = true;
    onMove({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      ref={map}
      aria-label={label}
      provider={PROVIDER_GOOGLE}
      initialRegion={region}
      toolbarEnabled={false}
      onMapLoaded={() => setHasTiles(true)}
      onLongPress={onMove && move}
      style={styles.map}
    >
      {circles.map((circle) => (
        <Circle
          key={circle.id}
          center={coordinateOf(circle)}
          radius={circle.radiusM}
          strokeColor={circle.color}
          fillColor={circle.color + FAINT}
        />
      ))}
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          coordinate={coordinateOf(pin)}
          title={pin.title}
          pinColor={pin.color}
          onCalloutPress={onOpen && (() => onOpen([pin]))}
          draggable={Boolean(onMove)}
          onDragEnd={onMove && move}
        />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });

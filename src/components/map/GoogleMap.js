/** @import { MapProps } from '../../shared/map/useMapFrame.js' */
/** @import { Point, VehiclePosition } from '../../shared/rules/types.js' */
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, StyleSheet, useAnimatedValue } from 'react-native';
import MapView, { Marker, MarkerAnimated, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { nearestTurn } from '../../shared/map/geometry.js';
import { useMapFrame } from '../../shared/map/useMapFrame.js';
import { colors, paint } from '../../shared/theme.js';
import { StopMark } from '../trip/StopMark.js';
import { CarFromAbove, GLIDE_TIME } from './CarFromAbove.js';

const CENTRE = { x: 0.5, y: 0.5 };

const NIGHT_STYLE = [
  { elementType: 'geometry', stylers: [{ color: colors.ground }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.muted }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: colors.ground }] },
  { featureType: 'poi', stylers: [{ visibility: 'off' }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.line }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: paint.tyre }] },
];

/** @param {Point} point */
const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/** @param {{ vehicle: VehiclePosition }} props */
function CarMarker({ vehicle: { lat, lng, heading } }) {
  const { t } = useTranslation();
  const latitude = useAnimatedValue(lat);
  const longitude = useAnimatedValue(lng);
  const rotation = useAnimatedValue(heading);
  const angle = useRef(heading);

  useEffect(() => {
    angle.current = nearestTurn(angle.current, heading);
    const glide = { duration: GLIDE_TIME, easing: Easing.linear, useNativeDriver: false };
    Animated.timing(latitude, { ...glide, toValue: lat }).start();
    Animated.timing(longitude, { ...glide, toValue: lng }).start();
    Animated.timing(rotation, { ...glide, toValue: angle.current }).start();
  }, [lat, lng, heading, latitude, longitude, rotation]);

  return (
    <MarkerAnimated
      testID="vehicle-marker"
      aria-label={t('map.vehicle')}
      coordinate={{ latitude, longitude }}
      rotation={rotation}
      anchor={CENTRE}
      flat
    >
      <CarFromAbove />
    </MarkerAnimated>
  );
}

/** @param {MapProps} props */
export function GoogleMap(props) {
  const { t } = useTranslation();
  const { path, bounds } = useMapFrame(props);
  const map = useRef(/** @type {MapView | null} */ (null));
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (!ready || !bounds) return;
    const { north, south, east, west } = bounds;
    map.current?.fitToCoordinates([
      coordinateOf({ lat: north, lng: west }),
      coordinateOf({ lat: south, lng: east }),
    ]);
  }, [ready, bounds, props.cover]);

  return (
    <MapView
      ref={map}
      aria-label={t('map.label')}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={NIGHT_STYLE}
      mapPadding={ready ? { ...props.cover, left: 0, right: 0 } : undefined}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setReady(true)}
    >
      {path.length > 1 && (
        <Polyline coordinates={path.map(coordinateOf)} strokeColor={colors.accent} strokeWidth={3} />
      )}
      {
        /** @type {const} */ (['pickup', 'dropoff']).map(
          (end) =>
            props[end] && (
              <Marker
                key={end}
                aria-label={t(`trip.${end}`)}
                coordinate={coordinateOf(props[end])}
                anchor={CENTRE}
              >
                <StopMark end={end} />
              </Marker>
            ),
        )
      }
      {props.vehicle && <CarMarker vehicle={props.vehicle} />}
    </MapView>
  );
}

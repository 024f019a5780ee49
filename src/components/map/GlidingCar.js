import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { nearestTurn } from '../../shared/map/geometry.js';
import { CAR_SIZE, CarFromAbove, GLIDE_TIME } from './CarFromAbove.js';

const GLIDE = { duration: GLIDE_TIME, easing: Easing.linear };
const TURN = { duration: GLIDE_TIME / 2 };

/** @param {{ x: number, y: number, heading: number }} props */
export function GlidingCar({ x, y, heading }) {
  const { t } = useTranslation();
  const left = useSharedValue(x);
  const top = useSharedValue(y);
  const angle = useSharedValue(heading);

  useEffect(() => {
    left.set(withTiming(x, GLIDE));
    top.set(withTiming(y, GLIDE));
    angle.set(withTiming(nearestTurn(angle.get(), heading), TURN));
  }, [x, y, heading, left, top, angle]);

  const placed = useAnimatedStyle(() => ({
    transform: [{ translateX: left.get() }, { translateY: top.get() }, { rotate: `${angle.get()}deg` }],
  }));

  return (
    <Animated.View
      testID="vehicle-marker"
      accessible
      role="img"
      aria-label={t('map.vehicle')}
      style={[styles.car, placed]}
    >
      <CarFromAbove />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ car: { position: 'absolute', left: -CAR_SIZE / 2, top: -CAR_SIZE / 2 } });

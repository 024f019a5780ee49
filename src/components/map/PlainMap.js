/** @import { MapProps } from '../../shared/map/useMapFrame.js' */
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { projection } from '../../shared/map/geometry.js';
import { useMapFrame } from '../../shared/map/useMapFrame.js';
import { formatDistance } from '../../shared/text/format.js';
import { roundDistance } from '../../shared/text/scale.js';
import { colors } from '../../shared/theme.js';
import { STOP_MARK_SIZE, StopMark } from '../trip/StopMark.js';
import { GlidingCar } from './GlidingCar.js';
import { ScaleBar } from './ScaleBar.js';
import { SurveyGrid } from './SurveyGrid.js';

const WIDEST_SQUARE = 110;
const EMPTY_SQUARE = 72;

/** A plan to scale, north up: the route, its ends and the car. It needs no tiles and no key. */
export const PlainMap = memo(function PlainMap(/** @type {MapProps} */ props) {
  const { pickup, dropoff, vehicle, cover } = props;
  const locale = useLocale();
  // Google allows its routes on its own map only. Here a dotted line joins the two ends instead.
  const { path, bounds } = useMapFrame({ ...props, route: props.routeIsStandIn ? props.route : null });
  const [view, setView] = useState({ width: 0, height: 0 });
  const plan = useMemo(
    () => (bounds && view.width > 0 ? projection(bounds, view, cover) : null),
    [bounds, view, cover],
  );
  const line = useMemo(
    () =>
      plan &&
      (path.length === 0 && pickup && dropoff ? [pickup, dropoff] : path)
        .map(plan.project)
        .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
        .join('L'),
    [plan, path, pickup, dropoff],
  );
  const scale = plan && roundDistance(WIDEST_SQUARE * plan.metresPerPoint, locale.usesMiles);
  const step = scale ? scale.metres / plan.metresPerPoint : EMPTY_SQUARE;
  const origin =
    plan && pickup
      ? plan.project(pickup)
      : { x: view.width / 2, y: (cover.top + view.height - cover.bottom) / 2 };

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.map]}
      onLayout={({ nativeEvent: { layout } }) => setView({ width: layout.width, height: layout.height })}
    >
      <Svg aria-hidden width={view.width} height={view.height}>
        <SurveyGrid {...view} origin={origin} step={step} />
        {Boolean(line) && (
          <G fill="none" stroke={colors.accent} strokeLinecap="round" strokeLinejoin="round">
            {path.length > 0 && <Path testID="route-line" d={`M${line}`} strokeWidth={9} opacity={0.13} />}
            <Path d={`M${line}`} strokeWidth={2.4} strokeDasharray={path.length > 0 ? undefined : '0 8'} />
          </G>
        )}
      </Svg>
      {scale && (
        <>
          <ScaleBar
            distance={formatDistance(locale, scale.amount, scale.unit)}
            width={step}
            bottom={cover.bottom}
          />
          {
            /** @type {const} */ (['pickup', 'dropoff']).map((end) => {
              const at = props[end] && plan.project(props[end]);
              return (
                at && (
                  <View key={end} style={[styles.stop, { left: at.x, top: at.y }]}>
                    <StopMark end={end} />
                  </View>
                )
              );
            })
          }
          {vehicle && <GlidingCar {...plan.project(vehicle)} heading={vehicle.heading} />}
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: colors.ground },
  stop: { position: 'absolute', margin: -STOP_MARK_SIZE / 2 },
});

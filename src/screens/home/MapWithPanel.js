/** @import { ReactNode } from 'react' */
/** @import { MapProps } from '../../shared/map/useMapFrame.js' */
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RideMap } from '../../components/map/RideMap';
import { colors, layout, space } from '../../shared/theme.js';

const LOWERED = 168;
const TALLEST = 488;
/** On a short screen the panel scrolls, so that this much of the map always shows. */
const LEAST_MAP = 72;

const Handle = () => (
  <View style={styles.handle}>
    <View style={styles.grip} />
  </View>
);

/**
 * The map, with a bar over its top and the booking panel over its foot. The panel can be pulled down.
 * @param {Omit<MapProps, 'cover'> & { top: ReactNode, children: ReactNode }} props
 */
export function MapWithPanel({ top, children, ...map }) {
  const [height, setHeight] = useState(0);
  const [topHeight, setTopHeight] = useState(0);
  const [position, setPosition] = useState(1);
  const snapPoints = useMemo(
    () => [LOWERED, Math.max(LOWERED + 1, Math.min(TALLEST, height - topHeight - LEAST_MAP))],
    [height, topHeight],
  );
  const cover = useMemo(
    () => ({ top: topHeight, bottom: snapPoints[position] }),
    [topHeight, snapPoints, position],
  );

  return (
    // A screen that is hidden behind another measures zero.
    <View style={styles.area} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}>
      <RideMap {...map} cover={cover} />
      <View onLayout={({ nativeEvent }) => setTopHeight(nativeEvent.layout.height || topHeight)}>{top}</View>
      {height > 0 && (
        <BottomSheet
          index={1}
          snapPoints={snapPoints}
          onChange={(index) => setPosition(Math.max(index, 0))}
          animateOnMount={false}
          enableDynamicSizing={false}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          handleComponent={Handle}
          backgroundComponent={null}
          style={styles.panel}
          // By default the whole panel is one slider to a screen reader, which hides what is in it.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
        >
          <BottomSheetScrollView>
            <View style={layout.gutters}>{children}</View>
          </BottomSheetScrollView>
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
  panel: { backgroundColor: colors.surface },
  handle: { alignItems: 'center', paddingVertical: space.sm, borderTopWidth: 1, borderTopColor: colors.line },
  grip: { width: 36, height: 3, borderRadius: 2, backgroundColor: colors.edge },
});

/** @import { ReactNode } from 'react' */
/** @import { LayoutChangeEvent } from 'react-native' */
/** @import { MapProps } from '../../shared/map/useMapFrame.js' */
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RideMap } from '../../components/map/RideMap';
import { colors, layout, space } from '../../shared/theme.js';

const RAISED = 1;
const SHORTEST = 168;
const TALLEST = 488;
/** On a short screen the panel scrolls, so that this much of the map shows. */
const LEAST_MAP = 72;
/** The map gives way, though, before the saved places do. */
const DOWN_TO_PLACES = 256;

/** @param {number} room Under the top bar. */
function snapPointsIn(room) {
  const raised = Math.max(2, Math.min(TALLEST, room, Math.max(DOWN_TO_PLACES, room - LEAST_MAP)));
  return [Math.min(SHORTEST, raised - 1), raised];
}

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
  const [position, setPosition] = useState(RAISED);
  const snapPoints = useMemo(() => snapPointsIn(height - topHeight), [height, topHeight]);
  const cover = useMemo(
    () => ({ top: topHeight, bottom: snapPoints[position] }),
    [topHeight, snapPoints, position],
  );

  /**
   * In a browser a screen behind another measures zero, which would collapse the panel. So the panel
   * is taken down meanwhile, and comes back raised.
   * @param {LayoutChangeEvent} event
   */
  function measure({ nativeEvent }) {
    if (height === 0) setPosition(RAISED);
    setHeight(nativeEvent.layout.height);
  }

  return (
    <View style={styles.area} onLayout={measure}>
      <RideMap {...map} cover={cover} />
      <View onLayout={({ nativeEvent }) => setTopHeight(nativeEvent.layout.height)}>{top}</View>
      {height > 0 && topHeight > 0 && (
        <BottomSheet
          index={RAISED}
          snapPoints={snapPoints}
          onChange={(index) => setPosition(Math.max(index, 0))}
          animateOnMount={false}
          enableDynamicSizing={false}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          overDragResistanceFactor={0}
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

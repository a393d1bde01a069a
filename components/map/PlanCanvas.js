import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlanImage } from '../../hooks/usePlanImage';
import { colors } from '../../styles/colors';
import { createPins } from '../../utils/map/pinState';
import { analyseLayout } from '../../utils/map/scene';
import { PlanNotices } from './PlanNotices';
import { PlanViewport } from './PlanViewport';
import { useViewport } from './useViewport';

/** @typedef {import('../../utils/polygon').Point} Point */

/**
 * An interactive floor plan that fills its parent. Points are in metres.
 *
 * @param {object} props
 * @param {object} props.floor Another `id` or size resets the camera.
 * @param {object[]} props.zones
 * @param {object[]} props.resources
 * @param {import('../../utils/map/pinState').Pin[]} [props.pins] Default: all resources, neutral.
 * @param {import('react').ReactNode} [props.notice] Shown over the upper edge.
 * @param {number} [props.topInset] Height of whatever covers the upper edge.
 * @param {number} [props.bottomInset] Height of whatever covers the lower edge.
 * @param {boolean} [props.is3d]
 * @param {boolean} [props.isEditing] Taps report at once and hit only the pin itself.
 * @param {boolean} [props.hasCameraButtons]
 * @param {string | null} [props.selectedResourceId] Is highlighted and named.
 * @param {Point | null} [props.focusPoint] Each new object is centred above `bottomInset`.
 * @param {{points: Point[], isClosed: boolean, isInvalid?: boolean, previewPoints?: Point[]}} [props.draft]
 * @param {(resourceId: string) => void} [props.onPinPress] Without it, pins ignore taps.
 * @param {(point: Point) => void} [props.onPlanPress] `point` can be outside the floor.
 * @param {(resourceId: string, point: Point) => void} [props.onPinDragEnd] Enables pin drags.
 * @param {(index: number, point: Point) => void} [props.onDraftPointDragEnd] Enables point drags.
 */
export function PlanCanvas({
  floor,
  zones,
  resources,
  pins,
  topInset = 0,
  bottomInset,
  notice,
  ...viewportProps
}) {
  const image = usePlanImage(floor);
  const hasNotice = Boolean(notice ?? image.problem);
  const [noticeHeight, setNoticeHeight] = useState(0);
  const coveredTop = topInset + (hasNotice ? noticeHeight : 0);
  const [viewport, handleLayout] = useViewport(coveredTop, bottomInset);
  const layout = useMemo(() => analyseLayout(floor, zones, resources), [floor, zones, resources]);
  const drawnPins = useMemo(() => pins ?? createPins({ resources }), [pins, resources]);

  return (
    <View testID="plan-canvas" onLayout={handleLayout} style={styles.canvas}>
      {viewport && (
        <PlanViewport
          key={`${floor.id} ${floor.widthM} ${floor.heightM}`}
          layout={layout}
          pins={drawnPins}
          image={image}
          viewport={viewport}
          {...viewportProps}
        />
      )}
      {hasNotice && (
        <PlanNotices image={image} top={topInset} onHeightChange={setNoticeHeight}>
          {notice}
        </PlanNotices>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapBackground },
});

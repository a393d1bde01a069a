import { Path } from 'react-native-svg';
import { applyAlpha, colors } from '../../styles/colors';
import { projectPolygon } from '../../utils/map/projection';
import {
  createCircleShape,
  createPolygonPath,
  createPolylinePath,
  placeShape,
} from '../../utils/map/svgPath';
import { OverscanSvg } from './OverscanSvg';

const HANDLE_SHAPE = createCircleShape(9);

function createShapesPath(shape, centres) {
  return centres.map((centre) => placeShape(shape, centre)).join('');
}

/** Draws the editor's unsaved zone or row, with `draggedHandle` in place of its point. */
export function DraftOverlay({ draft, draggedHandle, scene, viewport, overscan }) {
  const { points, previewPoints = [], isClosed, isInvalid } = draft;
  if (points.length === 0) return null;

  const outline = projectPolygon(
    scene.projection,
    points.map((point, index) => (index === draggedHandle?.pointIndex ? draggedHandle : point)),
  );
  const previewCentres = projectPolygon(scene.projection, previewPoints);
  const color = isInvalid ? colors.booked : colors.accent;

  return (
    <OverscanSvg viewport={viewport} overscan={overscan}>
      <Path
        testID="draft-outline"
        d={isClosed ? createPolygonPath(outline) : createPolylinePath(outline)}
        fill={isClosed ? applyAlpha(color, 0.18) : 'none'}
        stroke={isInvalid ? colors.booked : colors.textAccent}
        strokeWidth={2}
        strokeDasharray="6 5"
      />
      {previewCentres.length > 0 && (
        <Path
          testID="draft-preview"
          d={createShapesPath(createCircleShape(scene.level.pinRadius), previewCentres)}
          fill={colors.textAccent}
          stroke={colors.mapBackground}
        />
      )}
      <Path
        testID="draft-handles"
        d={createShapesPath(HANDLE_SHAPE, outline)}
        fill={colors.text}
        stroke={color}
        strokeWidth={3}
      />
    </OverscanSvg>
  );
}

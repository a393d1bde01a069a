import { memo } from 'react';
import { OverscanSvg } from './OverscanSvg';
import { PinPaths } from './PinPaths';
import { SceneLabels } from './SceneLabels';
import { ZonePaths } from './ZonePaths';

export const SceneDrawing = memo(function SceneDrawing({ scene, viewport, overscan, isPlanLight }) {
  return (
    <>
      <OverscanSvg viewport={viewport} overscan={overscan}>
        <ZonePaths scene={scene} />
        <PinPaths scene={scene} />
      </OverscanSvg>
      <SceneLabels scene={scene} isPlanLight={isPlanLight} />
    </>
  );
});

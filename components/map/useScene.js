import { useMemo } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { buildScene } from '../../utils/map/scene';

/** Memoises `buildScene` and supplies its texts in the member's language. */
export function useScene({
  layout,
  pins,
  camera,
  viewport,
  overscan,
  coveredBoxes,
  selectedResourceId,
}) {
  const { t } = useTranslation();
  return useMemo(() => {
    const texts = { you: t('map.you'), formatFreeCount: (count) => t('map.freeCount', { count }) };
    const view = { camera, viewport, overscan, coveredBoxes };
    return buildScene({ layout, pins, selectedResourceId, texts, ...view });
  }, [layout, pins, camera, viewport, overscan, coveredBoxes, selectedResourceId, t]);
}

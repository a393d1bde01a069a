import { useMemo } from 'react';
import { useMapStore } from '../../stores/mapStore';
import { filterPins } from '../../utils/map/pinState';

/**
 * Applies `filters` to `pins` and finds the highlighted resource: the one whose sheet is open, else
 * that of the latest "centre on resource" request.
 */
export function useMapSelection(pins, filters) {
  const focus = useMapStore((state) => state.focus);
  const selectedResourceId = useMapStore((state) => state.selectedResourceId);
  const selectResource = useMapStore((state) => state.selectResource);
  const highlightedId = selectedResourceId ?? focus?.resourceId ?? null;
  const visiblePins = useMemo(
    () => filterPins(pins, filters, highlightedId),
    [pins, filters, highlightedId],
  );

  const { x, y } = pins.find((pin) => pin.resource.id === highlightedId)?.resource ?? {};
  // `focus` makes a repeated request for the same resource a new point.
  const focusPoint = useMemo(() => (x === undefined ? null : { x, y, focus }), [x, y, focus]);

  return {
    visiblePins,
    highlightedId,
    selectedResourceId,
    focus,
    focusPoint,
    selectResource,
    clearSelection: () => selectResource(null),
  };
}

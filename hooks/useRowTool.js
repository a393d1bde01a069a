import { useMemo, useState } from 'react';
import { alignPoint, distributePoints, getDistance } from '../utils/admin/geometry';
import { createNameSequence } from '../utils/admin/resourceNames';

const DEFAULT_DESK_COUNT = 6;
const MIN_DESK_SPACING_M = 0.2;

/** Places numbered desks between the two points of `draft`. Later rows keep count and details. */
export function useRowTool(draft, resources, resourceTool) {
  const [deskCount, setDeskCount] = useState(DEFAULT_DESK_COUNT);
  const [customFields, setCustomFields] = useState({});
  const [isFormOpen, setIsFormOpen] = useState(false);
  const { points } = draft;
  const isComplete = points.length === 2;

  const fields = { ...resourceTool.suggestFields('desk'), ...customFields };
  const names = createNameSequence(fields.name, deskCount, resources);
  const outline = useMemo(
    () => ({
      points,
      isClosed: false,
      previewPoints: isComplete ? distributePoints(points, deskCount) : [],
      isInvalid: isComplete && getDistance(...points) < MIN_DESK_SPACING_M * (deskCount - 1),
    }),
    [points, isComplete, deskCount],
  );

  /** A third tap moves the last desk. */
  function addPoint(point) {
    draft.updatePoints(([first]) => (first ? [first, alignPoint(point, first)] : [point]));
  }

  function saveRow() {
    resourceTool.createResources(
      outline.previewPoints.map((point, index) => ({ ...fields, ...point, name: names[index] })),
    );
    const { name, ...otherFields } = customFields;
    setCustomFields(otherFields);
    draft.resetPoints();
  }

  async function saveFields(newFields) {
    setCustomFields(newFields);
    setIsFormOpen(false);
  }

  return {
    outline,
    canSave: isComplete && !outline.isInvalid,
    deskCount,
    fields,
    names,
    isFormOpen,
    setDeskCount,
    addPoint,
    saveRow,
    saveFields,
    openForm: () => setIsFormOpen(true),
    closeForm: () => setIsFormOpen(false),
  };
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useMapStore } from '../stores/mapStore';
import { snapToPlan } from '../utils/admin/geometry';
import { confirmDiscard, useDiscardGuard } from './useDiscardGuard';
import { useDraftPoints } from './useDraftPoints';
import { useEditableLayout } from './useEditableLayout';
import { useResourceDeletion } from './useResourceDeletion';
import { useResourceTool } from './useResourceTool';
import { useRowTool } from './useRowTool';
import { useTranslation } from './useTranslation';
import { useZoneTool } from './useZoneTool';

/** Connects the editor's tools to the plan. `tool` is a resource type, `row` or `zone`. */
export function useFloorEditor(floor, savedResources) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [tool, setTool] = useState('desk');
  const [wasTapOutside, setWasTapOutside] = useState(false);
  const layout = useEditableLayout(floor, savedResources);
  const deletion = useResourceDeletion(savedResources);
  const draft = useDraftPoints();
  const resourceTool = useResourceTool(floor, layout, deletion);
  const rowTool = useRowTool(draft, layout.resources, resourceTool);
  const zoneTool = useZoneTool(floor, layout, draft);

  const hasUnsavedOutline = tool === 'zone' && draft.isChanged;
  const markSaved = useDiscardGuard(hasUnsavedOutline || layout.queue.entries.length > 0);

  /** Also closes the selection and the draft, when `newTool` is the current tool. */
  async function selectTool(newTool) {
    if (hasUnsavedOutline && !(await confirmDiscard(t))) return;
    setTool(newTool);
    setWasTapOutside(false);
    resourceTool.selectResource(null);
    zoneTool.closeZone();
  }

  function handlePlanPress(tappedPoint) {
    const point = snapToPlan(tappedPoint, floor);
    setWasTapOutside(!point);
    if (!point) {
      haptics.signalError();
      resourceTool.selectResource(null);
    } else if (tool === 'zone') {
      zoneTool.handleTap(point);
    } else if (tool === 'row') {
      rowTool.addPoint(point);
    } else {
      resourceTool.placeResource(tool, point);
    }
  }

  async function undoLastStep() {
    haptics.signalSelection();
    if (draft.isChanged) {
      draft.undoChange();
      return;
    }
    const { action, collection, ids } = layout.undoingEdit;
    if (action === 'delete' && collection === 'resources') {
      // A resource is bookable as soon as it is saved.
      const resources = layout.resources.filter((resource) => ids.includes(resource.id));
      if (!(await deletion.confirmDeletion(resources, { isUndo: true }))) return;
    }
    zoneTool.closeZone();
    layout.undoLastEdit();
  }

  async function openMap() {
    if (await layout.queue.sendEdits()) markSaved();
    useMapStore.getState().selectFloor(floor.id);
    navigation.popTo('Tabs', { screen: 'Map' });
  }

  const drawingTool = { row: rowTool, zone: zoneTool }[tool];
  const toolProps = drawingTool
    ? { draft: drawingTool.outline, onDraftPointDragEnd: draft.movePoint }
    : {
        selectedResourceId: resourceTool.selectedResource?.id,
        onPinPress: resourceTool.selectResource,
        onPinDragEnd: resourceTool.moveResource,
      };

  return {
    tool,
    layout,
    resourceTool,
    rowTool,
    zoneTool,
    tapError: wasTapOutside ? t('admin.editor.outsidePlan') : null,
    canUndo: (draft.isChanged || Boolean(layout.undoingEdit)) && !deletion.isCounting,
    canvasProps: { ...toolProps, onPlanPress: handlePlanPress },
    selectTool,
    undoLastStep,
    openMap,
  };
}

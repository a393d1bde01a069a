import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { requestConfirmation, showToast } from '../stores/overlayStore';
import { appendCorner, findZoneAt, insertCorner, isSelfCrossing } from '../utils/admin/geometry';
import { getChangedFields } from '../utils/admin/layoutEdits';
import { MAX_CORNER_COUNT, MIN_CORNER_COUNT } from '../utils/admin/validation';
import { isPointInPolygon } from '../utils/polygon';
import { useErrorToast } from './useErrorToast';
import { useTranslation } from './useTranslation';

const collection = 'zones';
const NEW_ZONE = { id: null, name: '' };

/** Draws a new zone, or reshapes a saved one, with the corners in `draft`. */
export function useZoneTool(floor, layout, draft) {
  const { t } = useTranslation();
  const { device, haptics } = useServices();
  const showError = useErrorToast();
  const [zone, setZone] = useState(null);
  const [isFormOpen, setIsFormOpen] = useState(false);
  const { points } = draft;

  const outline = useMemo(
    () => ({
      points,
      isClosed: points.length >= MIN_CORNER_COUNT,
      isInvalid: isSelfCrossing(points),
    }),
    [points],
  );

  function openZone(newZone) {
    setZone(newZone);
    setIsFormOpen(false);
    draft.resetPoints(newZone?.polygon);
  }

  function addCorner(point) {
    if (points.length === MAX_CORNER_COUNT) {
      showToast(t('admin.zone.tooManyCorners', { max: MAX_CORNER_COUNT }), { tone: 'danger' });
    } else {
      draft.updatePoints((corners) =>
        zone?.id ? insertCorner(corners, point) : appendCorner(corners, point),
      );
    }
  }

  /** With no zone open, a tap opens the zone under it or else starts a new one. */
  function handleTap(point) {
    haptics.signalSelection();
    const tappedZone = !zone && findZoneAt(layout.zones, point);
    if (tappedZone) {
      openZone(tappedZone);
      return;
    }
    setZone(zone ?? NEW_ZONE);
    addCorner(point);
  }

  /** A zone around a single room takes that room's name. */
  function suggestName() {
    const contents = layout.resources.filter((resource) => isPointInPolygon(resource, points));
    const rooms = contents.filter((resource) => resource.type === 'room');
    return rooms.length === 1 ? rooms[0].name : '';
  }

  function createEdit(fields) {
    if (zone.id) {
      return { action: 'update', collection, id: zone.id, changes: getChangedFields(zone, fields) };
    }
    const item = { ...fields, id: device.createId(), floorId: floor.id };
    return { action: 'create', collection, items: [item] };
  }

  async function saveZone(name) {
    if (name !== zone.name || draft.isChanged) {
      await layout.submitEdit(createEdit({ name, polygon: points }));
      haptics.signalSuccess();
    }
    openZone(null);
  }

  async function deleteZone() {
    const isConfirmed = await requestConfirmation({
      icon: Trash,
      title: t('admin.deletion.title', { name: zone.name }),
      message: t('admin.deletion.message.zone'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    layout.commitEdit({ action: 'delete', collection, ids: [zone.id] });
    openZone(null);
  }

  return {
    zone,
    outline,
    isFormOpen,
    canSave: outline.isClosed && !outline.isInvalid,
    handleTap,
    suggestName,
    saveZone,
    deleteZone,
    submitOutline: () => (zone.id ? saveZone(zone.name).catch(showError) : setIsFormOpen(true)),
    startZone: () => openZone(NEW_ZONE),
    closeZone: () => openZone(null),
    openForm: () => setIsFormOpen(true),
    closeForm: () => setIsFormOpen(false),
  };
}

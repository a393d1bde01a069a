import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { getChangedFields } from '../utils/admin/layoutEdits';
import { suggestResource } from '../utils/admin/resourceForm';
import { useTranslation } from './useTranslation';

const collection = 'resources';

/** Places, selects, moves and changes the resources of `layout`, from `useEditableLayout`. */
export function useResourceTool(floor, layout, deletion) {
  const { t } = useTranslation();
  const { device, haptics } = useServices();
  const [selectedId, setSelectedId] = useState(null);
  // The resource as it was when its form opened; null while the form is closed.
  const [formResource, setFormResource] = useState(null);
  const [lastIdsByType, setLastIdsByType] = useState({});
  const { resources } = layout;
  const selectedResource = resources.find((resource) => resource.id === selectedId) ?? null;

  function recordLastResource({ id, type }) {
    setLastIdsByType((ids) => ({ ...ids, [type]: id }));
  }

  function suggestFields(type) {
    const lastResourceId = lastIdsByType[type];
    return suggestResource({ type, level: floor.level, resources, lastResourceId }, t);
  }

  function createResources(fieldsList) {
    const items = fieldsList.map((fields) => ({
      ...fields,
      id: device.createId(),
      floorId: floor.id,
    }));
    layout.commitEdit({ action: 'create', collection, items });
    recordLastResource(items.at(-1));
    haptics.signalSuccess();
    return items;
  }

  function placeResource(type, point) {
    const [resource] = createResources([{ ...suggestFields(type), ...point }]);
    setSelectedId(resource.id);
    // A desk is complete with its number, but a room or a device needs its own name and details.
    setFormResource(type === 'desk' ? null : resource);
  }

  function selectResource(id) {
    setFormResource(id === selectedId ? selectedResource : null);
    setSelectedId(id);
  }

  function moveResource(id, point) {
    layout.commitEdit({ action: 'update', collection, id, changes: point });
    setSelectedId(id);
  }

  async function saveFields(fields) {
    const changes = getChangedFields(formResource, fields);
    if (Object.keys(changes).length > 0) {
      await layout.submitEdit({ action: 'update', collection, id: selectedId, changes });
      haptics.signalSuccess();
    }
    if (changes.name) recordLastResource({ id: selectedId, type: fields.type });
    setFormResource(null);
  }

  async function deleteResource() {
    if (await deletion.confirmDeletion([selectedResource])) {
      layout.commitEdit({ action: 'delete', collection, ids: [selectedId] });
    }
  }

  return {
    selectedResource,
    isFormOpen: Boolean(formResource && selectedResource),
    isDeleting: deletion.isCounting,
    suggestFields,
    createResources,
    placeResource,
    selectResource,
    moveResource,
    saveFields,
    deleteResource,
    openForm: () => setFormResource(selectedResource),
    closeForm: () => setFormResource(null),
  };
}

import Trash from 'lucide-react-native/icons/trash';
import { useAdminDeletion } from '../../../hooks/useAdminDeletion';
import { useSaveBuilding } from '../../../hooks/useAdminFloors';
import { useTranslation } from '../../../hooks/useTranslation';
import { Button } from '../../Button';
import { NameSheet } from '../NameSheet';

/** Renames or deletes `building`, or creates it if it has no `id`. */
export function BuildingSheet({ building, onClose }) {
  const { t } = useTranslation();
  const saveBuilding = useSaveBuilding();
  const { requestDeletion, isDeleting } = useAdminDeletion('building');
  const isNew = !building.id;

  async function saveName(name) {
    await saveBuilding.mutateAsync({ id: building.id, name });
    onClose();
  }

  async function deleteBuilding() {
    if (await requestDeletion(building)) onClose();
  }

  return (
    <NameSheet
      title={isNew ? t('admin.building.add') : t('admin.building.edit')}
      initialName={building.name}
      placeholder={t('admin.building.placeholder')}
      onSubmit={saveName}
      onClose={onClose}
    >
      {!isNew && (
        <Button
          label={t('admin.building.delete')}
          icon={Trash}
          variant="danger"
          isCompact
          isLoading={isDeleting}
          onPress={deleteBuilding}
        />
      )}
    </NameSheet>
  );
}

import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from '../../../hooks/useTranslation';
import { createFormValues } from '../../../utils/admin/resourceForm';
import { Button } from '../../Button';
import { FormSheet } from '../../FormSheet';
import { NameSheet } from '../NameSheet';
import { ResourceForm } from './ResourceForm';

function ResourceFormSheet({ title, fields, isRow, tool }) {
  return (
    <FormSheet title={title} initialValues={createFormValues(fields)} onClose={tool.closeForm}>
      {(form) => <ResourceForm {...form} isRow={isRow} onSubmit={tool.saveFields} />}
    </FormSheet>
  );
}

function ZoneSheet({ zoneTool }) {
  const { t } = useTranslation();
  const { id, name } = zoneTool.zone;
  return (
    <NameSheet
      title={id ? t('admin.zone.edit') : t('admin.zone.add')}
      initialName={id ? name : zoneTool.suggestName()}
      placeholder={t('admin.zone.placeholder')}
      onSubmit={zoneTool.saveZone}
      onClose={zoneTool.closeForm}
    >
      {id && (
        <Button
          label={t('admin.zone.delete')}
          icon={Trash}
          variant="danger"
          isCompact
          onPress={zoneTool.deleteZone}
        />
      )}
    </NameSheet>
  );
}

/** The form of whichever tool has opened its own. */
export function EditorSheets({ editor: { resourceTool, rowTool, zoneTool } }) {
  const { t } = useTranslation();
  if (zoneTool.isFormOpen) return <ZoneSheet zoneTool={zoneTool} />;
  if (rowTool.isFormOpen) {
    return (
      <ResourceFormSheet title={t('admin.row.edit')} fields={rowTool.fields} isRow tool={rowTool} />
    );
  }
  if (!resourceTool.isFormOpen) return null;
  const resource = resourceTool.selectedResource;
  const title = t('admin.editor.title', { name: resource.name });
  return <ResourceFormSheet title={title} fields={resource} tool={resourceTool} />;
}

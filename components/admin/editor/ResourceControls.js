import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from '../../../hooks/useTranslation';
import { colors } from '../../../styles/colors';
import { formatAttribute, formatEquipmentType, joinDetails } from '../../../utils/resourceLabels';
import { IconButton } from '../../IconButton';
import { IconTile } from '../../IconTile';
import { getResourceIcon } from '../../resourceIcons';
import { PanelButton } from './PanelButton';
import { PanelHint, PanelRow, PanelSummary } from './PanelParts';

function describeResource({ type, capacity, equipmentType, attributes, bookable }, t) {
  return joinDetails(
    !bookable && t('resources.state.notBookable'),
    type === 'room' && t('resources.capacity', { count: capacity }),
    equipmentType && formatEquipmentType(equipmentType, t),
    ...attributes.map((attribute) => formatAttribute(attribute, t)),
  );
}

function SelectedResource({ resourceTool }) {
  const { t } = useTranslation();
  const resource = resourceTool.selectedResource;
  const { name } = resource;
  return (
    <PanelRow>
      <IconTile icon={getResourceIcon(resource)} size={40} />
      <PanelSummary
        title={name}
        subtitle={describeResource(resource, t) || t('admin.editor.dragHint')}
      />
      <IconButton
        icon={Pencil}
        label={t('admin.editor.title', { name })}
        onPress={resourceTool.openForm}
      />
      <IconButton
        icon={Trash}
        label={t('admin.editor.delete', { name })}
        color={colors.booked}
        disabled={resourceTool.isDeleting}
        onPress={resourceTool.deleteResource}
      />
    </PanelRow>
  );
}

/** The panel below the tiles while the tool is a resource type. */
export function ResourceControls({ editor }) {
  const { t } = useTranslation();
  const { tool, resourceTool, layout, tapError } = editor;

  function getHint() {
    if (tool === 'desk' && layout.resources.length === 0) return t('admin.editor.firstDeskHint');
    return t('admin.editor.placeHint', { name: resourceTool.suggestFields(tool).name });
  }

  return (
    <>
      {resourceTool.selectedResource ? (
        <SelectedResource resourceTool={resourceTool} />
      ) : (
        <PanelHint text={getHint()} error={tapError} />
      )}
      <PanelRow>
        {tool === 'desk' && (
          <PanelButton
            label={t('admin.row.add')}
            icon={Plus}
            variant="secondary"
            onPress={() => editor.selectTool('row')}
          />
        )}
        <PanelButton label={t('admin.editor.viewOnMap')} onPress={editor.openMap} />
      </PanelRow>
    </>
  );
}

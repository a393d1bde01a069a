import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Undo from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { useFloorEditor } from '../../../hooks/useFloorEditor';
import { useTranslation } from '../../../hooks/useTranslation';
import { colors } from '../../../styles/colors';
import { formatFloorSize } from '../../../utils/admin/floorSize';
import { joinDetails } from '../../../utils/resourceLabels';
import { IconButton } from '../../IconButton';
import { PlanCanvas } from '../../map/PlanCanvas';
import { Notice } from '../../Notice';
import { Screen } from '../../Screen';
import { EditorPanel } from './EditorPanel';
import { EditorSheets } from './EditorSheets';

function UnsavedNotice({ queue }) {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: queue.sendEdits };
  return (
    <Notice
      tone="danger"
      icon={CloudAlert}
      message={t('admin.editor.unsaved', { count: queue.entries.length })}
      action={queue.isSending ? undefined : action}
    />
  );
}

export function FloorEditor({ floor, savedResources }) {
  const { t, language } = useTranslation();
  const editor = useFloorEditor(floor, savedResources);
  const { zones, resources, queue } = editor.layout;

  const status = queue.isSending
    ? t('admin.editor.saving')
    : t('admin.editor.resourceCount', { count: resources.length });

  return (
    <Screen
      title={t('admin.editor.title', { name: floor.name })}
      subtitle={joinDetails(formatFloorSize(floor, language), status)}
      offlineMessage={t('admin.editor.offline')}
      trailing={
        <IconButton
          icon={Undo}
          label={t('admin.editor.undo')}
          disabled={!editor.canUndo}
          onPress={editor.undoLastStep}
        />
      }
    >
      <View style={styles.body}>
        <PlanCanvas
          isEditing
          floor={floor}
          zones={zones}
          resources={resources}
          notice={queue.error ? <UnsavedNotice queue={queue} /> : undefined}
          {...editor.canvasProps}
        />
        <EditorPanel editor={editor} />
      </View>
      <EditorSheets editor={editor} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, backgroundColor: colors.mapBackground },
});

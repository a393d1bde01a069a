import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Undo from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { useFloorEditor } from '../../../hooks/useFloorEditor';
import { useIsOnline } from '../../../hooks/useIsOnline';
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

export function FloorEditor({ floor, savedResources }) {
  const { t, language } = useTranslation();
  const isOnline = useIsOnline();
  const editor = useFloorEditor(floor, savedResources);
  const { zones, resources, queue } = editor.layout;

  const status = queue.isSending
    ? t('admin.editor.saving')
    : t('admin.editor.resourceCount', { count: resources.length });
  const unsavedMessage = queue.error && t('admin.editor.unsaved', { count: queue.entries.length });
  const retryAction = { label: t('common.retry'), onPress: queue.sendEdits };

  // While offline the banner carries the message, and the queue resumes without a tap.
  const notice =
    unsavedMessage && isOnline ? (
      <Notice
        tone="danger"
        icon={CloudAlert}
        message={unsavedMessage}
        action={queue.isSending ? undefined : retryAction}
      />
    ) : null;

  return (
    <Screen
      title={t('admin.editor.heading', { name: floor.name })}
      subtitle={joinDetails(formatFloorSize(floor, language), status)}
      offlineMessage={unsavedMessage ?? t('admin.editor.offline')}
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
          notice={notice}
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

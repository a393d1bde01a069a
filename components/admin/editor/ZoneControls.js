import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from '../../../hooks/useTranslation';
import { IconButton } from '../../IconButton';
import { PanelButton } from './PanelButton';
import { PanelHint, PanelRow } from './PanelParts';

const MAX_LABEL_LENGTH = 16;

/** The panel below the tiles while the tool is `zone`. */
export function ZoneControls({ editor }) {
  const { t } = useTranslation();
  const { zoneTool, layout, tapError } = editor;
  const { zone, outline, canSave } = zoneTool;

  if (!zone) {
    const hint = layout.zones.length > 0 ? t('admin.zone.idleHint') : t('admin.zone.drawHint');
    return (
      <>
        <PanelHint text={hint} error={tapError} />
        <PanelRow>
          <PanelButton
            label={t('admin.zone.add')}
            icon={Plus}
            variant="secondary"
            onPress={zoneTool.startZone}
          />
          <PanelButton label={t('admin.editor.viewOnMap')} onPress={editor.openMap} />
        </PanelRow>
      </>
    );
  }

  const { id, name } = zone;
  const namedLabel = t('admin.zone.saveNamed', { name });
  const canShowName = id && namedLabel.length <= MAX_LABEL_LENGTH;
  return (
    <>
      <PanelHint
        text={id ? t('admin.zone.editHint') : t('admin.zone.drawHint')}
        error={outline.isInvalid ? t('admin.zone.crossed') : tapError}
      />
      <PanelRow>
        <IconButton icon={X} label={t('common.cancel')} onPress={() => editor.selectTool('zone')} />
        <PanelButton
          label={canShowName ? namedLabel : t('admin.zone.save')}
          disabled={!canSave}
          isLoading={layout.queue.isSending}
          onPress={zoneTool.submitOutline}
        />
        {id && (
          <IconButton
            icon={Pencil}
            label={t('admin.zone.edit')}
            disabled={!canSave}
            onPress={zoneTool.openForm}
          />
        )}
      </PanelRow>
    </>
  );
}

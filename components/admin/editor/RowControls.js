import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../hooks/useTranslation';
import { colors } from '../../../styles/colors';
import { AppText } from '../../AppText';
import { IconButton } from '../../IconButton';
import { Stepper } from '../../Stepper';
import { PanelButton } from './PanelButton';
import { PanelHint, PanelRow } from './PanelParts';

const DESK_COUNT_RANGE = { min: 2, max: 40 };
const HINT_KEYS = ['admin.row.firstHint', 'admin.row.lastHint', 'admin.row.adjustHint'];

/** The whole panel while a row of desks is being added. */
export function RowControls({ editor }) {
  const { t } = useTranslation();
  const { rowTool, tapError } = editor;
  const { deskCount, names, outline } = rowTool;

  return (
    <>
      <View style={styles.count}>
        <Stepper
          label={t('admin.row.count')}
          value={deskCount}
          {...DESK_COUNT_RANGE}
          onChange={rowTool.setDeskCount}
        />
        <AppText variant="label" color={colors.textAccent} numberOfLines={1}>
          {t('admin.row.names', { first: names[0], last: names.at(-1) })}
        </AppText>
      </View>
      <PanelHint
        text={t(HINT_KEYS[outline.points.length])}
        error={outline.isInvalid ? t('admin.row.tooShort', { count: deskCount }) : tapError}
      />
      <PanelRow>
        <IconButton
          icon={X}
          label={t('admin.row.close')}
          onPress={() => editor.selectTool('desk')}
        />
        <PanelButton
          label={t('admin.row.save', { count: deskCount })}
          disabled={!rowTool.canSave}
          onPress={rowTool.saveRow}
        />
        <IconButton icon={Pencil} label={t('admin.row.edit')} onPress={rowTool.openForm} />
      </PanelRow>
    </>
  );
}

const styles = StyleSheet.create({
  // As high as the tool tiles that it replaces.
  count: { minHeight: 64 },
});

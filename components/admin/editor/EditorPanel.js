import Pentagon from 'lucide-react-native/icons/pentagon';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../hooks/useTranslation';
import { colors } from '../../../styles/colors';
import { radii, spacing } from '../../../styles/spacing';
import { OptionTiles } from '../../OptionTiles';
import { createTypeOptions } from '../../resourceTypeOptions';
import { ResourceControls } from './ResourceControls';
import { RowControls } from './RowControls';
import { ZoneControls } from './ZoneControls';

/** The tool tiles and the controls of the current tool. */
export function EditorPanel({ editor }) {
  const { t } = useTranslation();
  const { tool } = editor;
  const tools = [
    ...createTypeOptions(t),
    { value: 'zone', label: t('admin.editor.zone'), icon: Pentagon },
  ];
  const Controls = tool === 'zone' ? ZoneControls : ResourceControls;

  return (
    <View style={styles.panel}>
      {tool === 'row' ? (
        <RowControls editor={editor} />
      ) : (
        <>
          <OptionTiles options={tools} value={tool} onChange={editor.selectTool} />
          <Controls editor={editor} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.control,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.inset,
    paddingBottom: spacing.card,
    borderTopWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
});

import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTranslation } from '../../../hooks/useTranslation';
import { colors } from '../../../styles/colors';
import { radii, spacing } from '../../../styles/spacing';
import { surfaces } from '../../../styles/surfaces';
import { AppText } from '../../AppText';
import { Touchable } from '../../Touchable';

const SOURCE_ICONS = { library: Images, camera: Camera, files: FolderOpen };

/** A button for each source of a plan image. */
export function PlanSources({ upload }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <View style={styles.row}>
      {Object.entries(SOURCE_ICONS).map(([source, Icon]) => (
        <Touchable
          key={source}
          disabled={!isOnline || Boolean(upload.transfer)}
          onPress={() => upload.pickPlan(source)}
          style={[surfaces.control, styles.tile]}
        >
          <Icon size={20} color={colors.textAccent} />
          <AppText variant="label">{t(`admin.plan.source.${source}`)}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.control },
  tile: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
  },
});

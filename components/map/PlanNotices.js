import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { Notice } from '../Notice';

/** Shows `children` over the plan's upper edge, or else a problem with the plan's `image`. */
export function PlanNotices({ image, top, onHeightChange, children }) {
  const { t } = useTranslation();
  return (
    <View
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.container, { top }]}
    >
      <View style={styles.backing}>
        {children ?? (
          <Notice
            icon={ImageOff}
            message={image.problem === 'slow' ? t('map.plan.slow') : t('map.plan.failed')}
            action={{ label: t('common.retry'), onPress: image.retry }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.card,
    right: spacing.card,
    paddingTop: spacing.control,
  },
  backing: { borderRadius: radii.tile, backgroundColor: colors.background },
});

import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../hooks/useTranslation';
import { colors } from '../../../styles/colors';
import { radii, spacing } from '../../../styles/spacing';
import { AppText } from '../../AppText';
import { Button } from '../../Button';
import { Gradient } from '../../Gradient';
import { PlanFrame } from './PlanFrame';

/** The picked image, dimmed behind the progress of its upload. */
export function UploadProgress({ transfer: { image, fraction }, onCancel }) {
  const { t } = useTranslation();
  if (!image) {
    return (
      <PlanFrame>
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.textAccent}
        />
      </PlanFrame>
    );
  }

  const percent = Math.floor(fraction * 100);
  const label = percent < 100 ? t('admin.plan.uploading', { percent }) : t('admin.plan.processing');

  return (
    <PlanFrame>
      <Image aria-hidden source={{ uri: image.uri }} resizeMethod="resize" style={styles.image} />
      <AppText variant="subheading" align="center">
        {label}
      </AppText>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <Gradient style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <Button label={t('common.cancel')} variant="text" onPress={onCancel} style={styles.cancel} />
    </PlanFrame>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', inset: 0, opacity: 0.1 },
  track: {
    marginHorizontal: spacing.section,
    marginTop: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  bar: { height: 8 },
  cancel: { alignSelf: 'center' },
});

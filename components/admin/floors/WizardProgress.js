import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../hooks/useTranslation';
import { colors } from '../../../styles/colors';
import { radii, spacing } from '../../../styles/spacing';
import { AppText } from '../../AppText';

/** A labelled segment for each of `steps`, filled up to `stepIndex`. */
export function WizardProgress({ steps, stepIndex }) {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.row}>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
          <AppText
            variant="micro"
            color={index === stepIndex ? colors.text : colors.textSecondary}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {t(`admin.wizard.step.${step}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.control, marginBottom: spacing.xs },
  step: { flex: 1, gap: 6 },
  segment: { height: 4, borderRadius: radii.full, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.accent },
});

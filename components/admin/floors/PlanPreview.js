import { useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useImageFile } from '../../../hooks/useImageFile';
import { useTranslation } from '../../../hooks/useTranslation';
import { colors } from '../../../styles/colors';
import { spacing } from '../../../styles/spacing';
import { AppText } from '../../AppText';
import { Notice } from '../../Notice';
import { PlanFrame } from './PlanFrame';

const MIN_RULER_WIDTH = 96;

/** A dimension line, as on a technical drawing. */
function WidthRuler({ label, width }) {
  return (
    <View aria-hidden style={[styles.ruler, { width: Math.max(width, MIN_RULER_WIDTH) }]}>
      <View style={styles.rulerLine} />
      <AppText variant="label" color={colors.textAccent}>
        {label}
      </AppText>
      <View style={styles.rulerLine} />
    </View>
  );
}

/** Shows `plan` as the Map will draw it, under a dimension line if `widthLabel` is given. */
export function PlanPreview({ plan, matchAppColours, widthLabel }) {
  const { t } = useTranslation();
  const [area, setArea] = useState({ width: 0, height: 0 });
  const file = useImageFile(matchAppColours ? plan.darkImageUrl : plan.planImageUrl);

  if (file.isError) {
    const action = { label: t('common.retry'), onPress: () => file.refetch() };
    return (
      <PlanFrame>
        <Notice message={t('admin.plan.previewFailed')} action={action} />
      </PlanFrame>
    );
  }

  const width = Math.min(area.width, area.height * plan.aspectRatio);
  return (
    <PlanFrame>
      {widthLabel && <WidthRuler label={widthLabel} width={width} />}
      <View onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)} style={styles.area}>
        {file.data ? (
          <Image
            accessible
            role="img"
            aria-label={t('admin.plan.label')}
            source={{ uri: file.data }}
            resizeMode="contain"
            resizeMethod="resize"
            style={styles.image}
          />
        ) : (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.textAccent} />
        )}
      </View>
    </PlanFrame>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, justifyContent: 'center' },
  image: { position: 'absolute', width: '100%', height: '100%' },
  ruler: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.control,
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: colors.textAccent,
  },
  rulerLine: { flex: 1, height: 2, backgroundColor: colors.textAccent },
});

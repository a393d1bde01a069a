import Zap from 'lucide-react-native/icons/zap';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePanicBooking } from '../../hooks/usePanicBooking';
import { useTranslation } from '../../hooks/useTranslation';
import { applyAlpha, colors, shadows } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { AppText } from '../AppText';
import { Gradient } from '../Gradient';
import { Touchable } from '../Touchable';
import { PanicRefusal } from './PanicRefusal';

const ICON_FILL = applyAlpha(colors.text, 0.2);
const ICON_BORDER = applyAlpha(colors.text, 0.35);

/** The large panic button. `floorName` is the floor where the search begins. */
export function PanicButton({ floorName }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { requestRoom, isPending, refusal, dismissRefusal } = usePanicBooking();
  const onlineHint = floorName
    ? t('bookings.panic.hintWithFloor', { floorName })
    : t('bookings.panic.hint');

  return (
    <>
      <Touchable
        aria-busy={isPending}
        disabled={!isOnline}
        onPress={isPending ? undefined : requestRoom}
        style={[styles.button, isOnline && styles.glow]}
      >
        <Gradient name="panic" style={styles.fill} />
        <View style={styles.icon}>
          {isPending ? (
            <ActivityIndicator color={colors.text} />
          ) : (
            <Zap size={26} color={colors.text} />
          )}
        </View>
        <View style={styles.texts}>
          <AppText variant="heading">{t('bookings.panic.title')}</AppText>
          <AppText variant="caption">{isOnline ? onlineHint : t('bookings.panic.offline')}</AppText>
        </View>
      </Touchable>
      <PanicRefusal refusal={refusal} onClose={dismissRefusal} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.card,
    padding: spacing.inset,
    borderRadius: radii.sheet,
  },
  glow: { boxShadow: shadows.glow },
  fill: { position: 'absolute', inset: 0, borderRadius: radii.sheet },
  icon: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: ICON_BORDER,
    backgroundColor: ICON_FILL,
  },
  texts: { flex: 1 },
});

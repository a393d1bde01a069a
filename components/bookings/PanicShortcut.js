import Zap from 'lucide-react-native/icons/zap';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePanicBooking } from '../../hooks/usePanicBooking';
import { useTranslation } from '../../hooks/useTranslation';
import { colors } from '../../styles/colors';
import { TOUCH_TARGET, radii } from '../../styles/spacing';
import { Gradient } from '../Gradient';
import { Touchable } from '../Touchable';
import { PanicRefusal } from './PanicRefusal';

/** The round panic button of the Map's time bar. */
export function PanicShortcut() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { requestRoom, isPending, refusal, dismissRefusal } = usePanicBooking();

  return (
    <>
      <Touchable
        aria-label={t('bookings.panic.title')}
        accessibilityHint={isOnline ? t('bookings.panic.hint') : t('bookings.panic.offline')}
        aria-busy={isPending}
        disabled={!isOnline}
        onPress={isPending ? undefined : requestRoom}
      >
        <Gradient name="panic" style={styles.circle}>
          {isPending ? (
            <ActivityIndicator color={colors.text} />
          ) : (
            <Zap size={21} color={colors.text} />
          )}
        </Gradient>
      </Touchable>
      <PanicRefusal refusal={refusal} onClose={dismissRefusal} />
    </>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});

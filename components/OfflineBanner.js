import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { useOfficeTime } from '../hooks/useClock';
import { useTranslation } from '../hooks/useTranslation';
import { useConnectionStore } from '../stores/connectionStore';
import { colors, tones } from '../styles/colors';
import { spacing } from '../styles/spacing';
import { AppText } from './AppText';

/** Shown while offline, with `message` or else the time of the last update. */
export function OfflineBanner({ message }) {
  const { t } = useTranslation();
  const { formatDayTime } = useOfficeTime();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const updatedAt = useConnectionStore((state) => state.updatedAt);
  if (isOnline) return null;

  return (
    <View role="alert" accessible testID="offline-banner" style={styles.banner}>
      <WifiOff size={16} color={colors.fault} />
      <AppText variant="label" color={colors.fault}>
        {t('common.offline.title')}
      </AppText>
      <AppText variant="caption" color={colors.fault} style={styles.message}>
        {message ??
          (updatedAt && t('common.offline.updatedAt', { time: formatDayTime(updatedAt) }))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.control,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.control,
    backgroundColor: tones.warning.fill,
  },
  message: { flex: 1 },
});

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { hideToast, useOverlayStore } from '../stores/overlayStore';
import { shadows, tones } from '../styles/colors';
import { spacing } from '../styles/spacing';
import { surfaces } from '../styles/surfaces';
import { AppText } from './AppText';
import { Button } from './Button';

const SUCCESS_DURATION = 3000;
const FAILURE_DURATION = 8000;

/** Shows the message of `showToast` above everything else. Only its action takes taps. */
export function Toast() {
  const insets = useSafeAreaInsets();
  const toast = useOverlayStore((state) => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const isBrief = toast.tone === 'success' && !toast.action;
    const timer = setTimeout(hideToast, isBrief ? SUCCESS_DURATION : FAILURE_DURATION);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, tone, action } = toast;
  const Icon = tone === 'success' ? CircleCheck : CircleAlert;

  function runAction() {
    hideToast();
    action.onPress();
  }

  return (
    <View
      style={[styles.container, { top: insets.top + spacing.control }, !action && styles.inert]}
    >
      <Animated.View
        testID="toast"
        entering={FadeInUp.duration(180)}
        style={[surfaces.card, styles.toast, { borderColor: tones[tone].border }]}
      >
        <Icon size={22} color={tones[tone].color} />
        <AppText variant="label" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Button
            label={action.label}
            variant="text"
            isCompact
            onPress={runAction}
            style={styles.action}
          />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', zIndex: 3, left: spacing.card, right: spacing.card },
  inert: { pointerEvents: 'none' },
  toast: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.card,
    paddingHorizontal: spacing.inset,
    paddingVertical: spacing.control,
    boxShadow: shadows.raised,
  },
  message: { flex: 1 },
  action: { maxWidth: '35%' },
});

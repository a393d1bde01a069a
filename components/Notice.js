import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { tones } from '../styles/colors';
import { radii, spacing } from '../styles/spacing';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/**
 * A tinted message with an optional `action`, `{label, onPress}`. With `onPress` instead, it opens
 * details and shows a chevron. The tone `danger` is announced.
 */
export function Notice({ message, icon: Icon = TriangleAlert, tone = 'warning', action, onPress }) {
  const { color, fill, border } = tones[tone];
  useAnnouncement(tone === 'danger' && message);
  const Container = action || onPress ? Touchable : View;

  return (
    <Container
      onPress={action?.onPress ?? onPress}
      style={[styles.notice, { backgroundColor: fill, borderColor: border }]}
    >
      <Icon size={17} color={color} />
      <AppText variant="caption" color={color} style={styles.message}>
        {message}
        {action && ' '}
        {action && (
          <AppText variant="label" color={color} style={styles.action}>
            {action.label}
          </AppText>
        )}
      </AppText>
      {onPress && <ChevronRight size={16} color={color} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
    borderRadius: radii.tile,
    borderWidth: 1,
  },
  message: { flex: 1 },
  action: { textDecorationLine: 'underline' },
});

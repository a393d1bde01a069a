import { useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../context/ServicesContext';
import { useModalLayer } from '../hooks/useOverlay';
import { colors } from '../styles/colors';
import { radii, spacing } from '../styles/spacing';
import { surfaces } from '../styles/surfaces';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Overlay } from './Overlay';

const ICON_SIZE = 68;

/**
 * A dialog with a gradient band, shown while it is mounted. `children` are its buttons.
 *
 * It is drawn in the app's own layer (`coverScreen={false}`), because iOS refuses to present a
 * native modal while another one, or a system picker, is closing.
 */
export function Dialog({ icon: Icon, title, message, isDestructive, onClose, children }) {
  const isMotionReduced = useReducedMotion();
  const { screenReader } = useServices();
  const titleRef = useRef(null);
  useModalLayer('dialogs', true);

  return (
    <Overlay layer="dialogs">
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      <Modal
        isVisible
        coverScreen={false}
        animationIn={isMotionReduced ? 'fadeIn' : 'zoomIn'}
        animationInTiming={180}
        hasBackdrop={false}
        onBackButtonPress={onClose}
        onModalShow={() => screenReader.moveFocus(titleRef.current)}
        style={styles.modal}
      >
        <View
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[surfaces.card, styles.dialog]}
        >
          <ScrollView bounces={false}>
            <Gradient name={isDestructive ? 'panic' : 'band'} style={styles.band} />
            <View style={styles.content}>
              <View style={styles.icon}>
                <Icon size={30} color={isDestructive ? colors.booked : colors.textAccent} />
              </View>
              <AppText
                ref={titleRef}
                role="heading"
                variant="heading"
                align="center"
                style={styles.title}
              >
                {title}
              </AppText>
              {Boolean(message) && (
                <AppText color={colors.textSecondary} align="center" style={styles.message}>
                  {message}
                </AppText>
              )}
              {children}
            </View>
          </ScrollView>
        </View>
      </Modal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  modal: { margin: spacing.screen, alignItems: 'center' },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '94%',
    overflow: 'hidden',
    borderRadius: radii.sheet,
  },
  band: { height: 80 },
  content: { gap: spacing.control, paddingHorizontal: spacing.screen, paddingBottom: spacing.card },
  icon: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    marginTop: -ICON_SIZE / 2,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  title: { fontSize: 22, lineHeight: 28, marginTop: spacing.xs },
  message: { marginBottom: spacing.control },
});

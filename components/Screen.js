import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlayStore } from '../stores/overlayStore';
import { colors } from '../styles/colors';
import { spacing } from '../styles/spacing';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader } from './ScreenHeader';

/**
 * The frame of a member's screen: header, offline banner, body and a `footer` that stays above the
 * keyboard. Screens outside the tabs get a back button. `header` replaces the title and subtitle.
 */
export function Screen({ header, offlineMessage, footer, children, ...headerProps }) {
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = isTab ? 0 : insets.bottom;
  const isFocused = useIsFocused();
  // A sheet avoids its own keyboard; resizing the screen below it would move the plan.
  const isCovered = useOverlayStore((state) => state.openCounts.sheets > 0);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isFocused && !isCovered}
      keyboardVerticalOffset={-paddingBottom}
      style={styles.screen}
    >
      <ScreenHeader hasBackButton={!isTab} {...headerProps}>
        {header}
      </ScreenHeader>
      <OfflineBanner message={offlineMessage} />
      <View style={[styles.body, { paddingBottom }]}>
        <View style={styles.body}>{children}</View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: {
    gap: spacing.control,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.card,
  },
});

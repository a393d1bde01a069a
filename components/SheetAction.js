import { Portal } from '@gorhom/portal';
import { useContext } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetContext } from '../context/SheetContext';
import { colors } from '../styles/colors';
import { spacing } from '../styles/spacing';

const SHORT_SCREEN_HEIGHT = 780;

/** A sheet's main button. On a short screen or with large text it stays at the sheet's bottom. */
export function SheetAction({ children }) {
  const { footerName } = useContext(SheetContext);
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  if (height / fontScale >= SHORT_SCREEN_HEIGHT) return children;

  return (
    <Portal hostName={footerName}>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.control }]}>
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.control,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
});

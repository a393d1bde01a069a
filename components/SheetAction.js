import { Portal } from '@gorhom/portal';
import { useContext } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetContext } from '../context/SheetContext';
import { colors } from '../styles/colors';
import { spacing } from '../styles/spacing';

const MIN_HEIGHT_FOR_INLINE_ACTION = 780;

/** A sheet's main button. On a short screen or with large text it stays at the sheet's bottom. */
export function SheetAction({ children }) {
  const { footerName } = useContext(SheetContext);
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  if (height / fontScale >= MIN_HEIGHT_FOR_INLINE_ACTION) return children;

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

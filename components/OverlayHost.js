import { PortalHost, PortalProvider } from '@gorhom/portal';
import { StyleSheet, View } from 'react-native';
import { useOverlayStore } from '../stores/overlayStore';
import { ConfirmationDialog } from './ConfirmationDialog';
import { Toast } from './Toast';

/** Stacks sheets, dialogs and the toast above `children`. */
export function OverlayHost({ children }) {
  const openCounts = useOverlayStore((state) => state.openCounts);
  return (
    <PortalProvider shouldAddRootHost={false}>
      <View aria-hidden={openCounts.dialogs > 0} collapsable={false} style={styles.layer}>
        <View aria-hidden={openCounts.sheets > 0} collapsable={false} style={styles.layer}>
          {children}
        </View>
        <PortalHost name="sheets" />
      </View>
      <PortalHost name="dialogs" />
      <ConfirmationDialog />
      <Toast />
    </PortalProvider>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});

import LogOut from 'lucide-react-native/icons/log-out';
import { StyleSheet } from 'react-native';
import { useSignOut } from '../../hooks/useSignOut';
import { useTranslation } from '../../hooks/useTranslation';
import { spacing } from '../../styles/spacing';
import { Button } from '../Button';

export function SignOutButton() {
  const { t } = useTranslation();
  const { signOut, isSigningOut } = useSignOut();
  return (
    <Button
      variant="danger"
      icon={LogOut}
      label={t('common.signOut.action')}
      isLoading={isSigningOut}
      onPress={signOut}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.control },
});

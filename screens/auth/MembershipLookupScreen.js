import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import MapPin from 'lucide-react-native/icons/map-pin';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BrandTile } from '../../components/auth/BrandTile';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollBody } from '../../components/ScrollBody';
import { useAccount, useAccountQuery } from '../../hooks/useAccount';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useOrphanedReports } from '../../hooks/useOrphanedReports';
import { useSignOut } from '../../hooks/useSignOut';
import { useTranslation } from '../../hooks/useTranslation';
import { showToast } from '../../stores/overlayStore';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';

function InvitationRequired({ email, accountQuery }) {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const { refetch, isFetching } = accountQuery;
  const isAppActive = useIsAppActive();
  useOrphanedReports();

  // The user typically returns from the invitation e-mail.
  useEffect(() => {
    if (isAppActive) refetch({ cancelRefetch: false });
  }, [isAppActive, refetch]);

  async function checkAgain() {
    const { data, error } = await refetch();
    if (error) showError(error, checkAgain);
    else if (data.memberships.length === 0)
      showToast(t('auth.invite.stillNone'), { tone: 'accent' });
  }

  return (
    <EmptyState
      icon={MailPlus}
      title={t('auth.invite.title')}
      message={t('auth.invite.message', { email })}
      action={{
        label: t('auth.invite.checkAgain'),
        icon: RotateCw,
        isLoading: isFetching,
        onPress: checkAgain,
      }}
    />
  );
}

/** Shown with a session but no membership: while `GET /me` loads, fails, or lists none. */
export function MembershipLookupScreen() {
  const { t, formatError } = useTranslation();
  const account = useAccount();
  const accountQuery = useAccountQuery();
  const { signOut, isSigningOut } = useSignOut();

  if (!account && !accountQuery.isError) {
    return (
      <View style={[styles.screen, styles.loading]}>
        <BrandTile icon={MapPin} />
        <ActivityIndicator aria-label={t('auth.signingIn')} color={colors.textAccent} />
      </View>
    );
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollBody onRefresh={accountQuery.refetch}>
        {account ? (
          <InvitationRequired email={account.email} accountQuery={accountQuery} />
        ) : (
          <EmptyState
            icon={CloudAlert}
            title={t('common.loadFailed')}
            message={formatError(accountQuery.error)}
            action={{
              label: t('common.retry'),
              icon: RotateCw,
              onPress: () => accountQuery.refetch(),
            }}
          />
        )}
        <Button
          variant="text"
          label={t('common.signOut.action')}
          isLoading={isSigningOut}
          onPress={signOut}
        />
      </ScrollBody>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  loading: { alignItems: 'center', justifyContent: 'center', gap: spacing.section },
});

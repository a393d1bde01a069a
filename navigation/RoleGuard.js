import { useNavigation } from '@react-navigation/native';
import ShieldX from 'lucide-react-native/icons/shield-x';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { useMembership } from '../hooks/useAccount';
import { useTranslation } from '../hooks/useTranslation';

/** Shows `children` to members with one of `roles`, and "Access denied" to the others. */
export function RoleGuard({ roles, children }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { role, organisation } = useMembership();
  if (!roles || roles.includes(role)) return children;

  return (
    <Screen title={organisation.name}>
      <EmptyState
        icon={ShieldX}
        title={t('common.accessDenied.title')}
        message={t('errors.forbidden')}
        action={{
          label: t('common.accessDenied.action'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
        }}
      />
    </Screen>
  );
}

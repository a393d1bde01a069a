import Bell from 'lucide-react-native/icons/bell';
import Flag from 'lucide-react-native/icons/flag';
import Printer from 'lucide-react-native/icons/printer';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wrench from 'lucide-react-native/icons/wrench';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../components/ListRow';
import { OpenFaultsBadge, UnreadBadge, UnsentReportsBadge } from '../components/people/MoreBadges';
import { OrganisationSwitcher } from '../components/people/OrganisationSwitcher';
import { ProfileCard } from '../components/people/ProfileCard';
import { Screen } from '../components/Screen';
import { ScrollBody } from '../components/ScrollBody';
import { SignOutButton } from '../components/settings/SignOutButton';
import { useAccountQuery, useMembership } from '../hooks/useAccount';
import { useTranslation } from '../hooks/useTranslation';
import { colors } from '../styles/colors';
import { spacing } from '../styles/spacing';
import { surfaces } from '../styles/surfaces';
import { ADMIN_ROLES, FACILITY_ROLES } from '../utils/roles';

const ENTRY_GROUPS = [
  [
    { route: 'Equipment', icon: Printer },
    { route: 'Notifications', icon: Bell, badge: <UnreadBadge /> },
    { route: 'MyReports', icon: Flag, badge: <UnsentReportsBadge /> },
  ],
  [
    { route: 'Faults', icon: Wrench, badge: <OpenFaultsBadge />, roles: FACILITY_ROLES },
    { route: 'Admin', icon: ShieldCheck, roles: ADMIN_ROLES },
  ],
  [{ route: 'Settings', icon: Settings }],
];

function listEntryGroups(role) {
  const isAllowed = ({ roles }) => !roles || roles.includes(role);
  return ENTRY_GROUPS.map((group) => group.filter(isAllowed)).filter((group) => group.length > 0);
}

export function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  const { role, organisation } = useMembership();
  const accountQuery = useAccountQuery();

  return (
    <Screen title={t('common.tabs.More')} subtitle={organisation.name}>
      <ScrollBody onRefresh={accountQuery.refetch}>
        <ProfileCard onPress={() => navigation.navigate('Profile')} />
        <OrganisationSwitcher />
        {listEntryGroups(role).map((group) => (
          <View key={group[0].route} style={surfaces.card}>
            {group.map(({ route, icon, badge }, index) => (
              <Fragment key={route}>
                {index > 0 && <View style={styles.divider} />}
                <ListRow
                  icon={icon}
                  title={t(`people.more.titles.${route}`)}
                  subtitle={t(`people.more.descriptions.${route}`)}
                  trailing={badge}
                  onPress={() => navigation.navigate(route)}
                  style={styles.entry}
                />
              </Fragment>
            ))}
          </View>
        ))}
        <SignOutButton />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: 14, paddingVertical: spacing.card },
  divider: { height: 1, marginLeft: 46, backgroundColor: colors.border },
});

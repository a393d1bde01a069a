import House from 'lucide-react-native/icons/house';
import { AppText } from '../components/AppText';
import { RowCard } from '../components/RowCard';
import { Screen } from '../components/Screen';
import { ScrollBody } from '../components/ScrollBody';
import { SectionHeader } from '../components/SectionHeader';
import { LanguageSetting } from '../components/settings/LanguageSetting';
import { LocationSharingSetting } from '../components/settings/LocationSharingSetting';
import { NotificationSetting } from '../components/settings/NotificationSetting';
import { SignOutButton } from '../components/settings/SignOutButton';
import { useServices } from '../context/ServicesContext';
import { useMembership } from '../hooks/useAccount';
import { useTranslation } from '../hooks/useTranslation';
import { colors } from '../styles/colors';
import { getPersonName } from '../utils/personName';
import { joinDetails } from '../utils/resourceLabels';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const membership = useMembership();
  const { homeZone, team } = membership;

  return (
    <Screen
      title={t('settings.title')}
      subtitle={joinDetails(getPersonName(membership), team)}
      offlineMessage={t('settings.offline')}
    >
      <ScrollBody>
        <SectionHeader title={t('settings.privacy')} />
        <LocationSharingSetting />
        <SectionHeader title={t('settings.preferences')} />
        <NotificationSetting />
        <RowCard
          icon={House}
          title={t('settings.homeZone.title')}
          subtitle={
            homeZone ? `${homeZone.name}, ${homeZone.floorName}` : t('settings.homeZone.none')
          }
          onPress={() => navigation.navigate('HomeZone')}
        />
        <LanguageSetting />
        <SignOutButton />
        <AppText variant="caption" color={colors.textSecondary} align="center">
          {t('settings.version', { version: device.appVersion })}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}

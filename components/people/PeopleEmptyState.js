import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useMembership } from '../../hooks/useAccount';
import { useTranslation } from '../../hooks/useTranslation';
import { EmptyState } from '../EmptyState';

/** Without `searchText`, only two lists can be empty: In today, and My team without a team. */
export function PeopleEmptyState({ searchText, filter, onShowEveryone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareLocation } = useMembership();
  const showEveryone = { label: t('people.empty.showEveryone'), onPress: onShowEveryone };

  if (searchText) {
    return (
      <EmptyState
        isCompact
        icon={SearchX}
        title={t('people.empty.search.title')}
        message={t('people.empty.search.message', { query: searchText })}
        action={filter === 'everyone' ? undefined : showEveryone}
      />
    );
  }
  if (filter === 'myTeam') {
    return (
      <EmptyState
        icon={Users}
        title={t('people.empty.myTeam.title')}
        message={t('people.empty.myTeam.message')}
        action={{
          label: t('people.empty.myTeam.action'),
          onPress: () => navigation.navigate('Profile'),
        }}
      />
    );
  }
  const openSettings = {
    label: t('people.empty.inToday.action'),
    onPress: () => navigation.navigate('Settings'),
  };
  return (
    <EmptyState
      icon={MapPinOff}
      title={t('people.empty.inToday.title')}
      message={t('people.empty.inToday.message')}
      action={shareLocation ? showEveryone : openSettings}
    />
  );
}

import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { MemberRow } from '../../components/admin/members/MemberRow';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SkeletonList } from '../../components/Skeleton';
import { useOrganisation } from '../../hooks/useAccount';
import { useMemberSearch } from '../../hooks/useAdminMembers';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTranslation } from '../../hooks/useTranslation';

function renderMember({ item }) {
  return <MemberRow member={item} />;
}

export function MembersScreen({ navigation }) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const membersQuery = useMemberSearch(searchText);
  const count = membersQuery.data?.totalCount;

  // An empty placeholder is the previous search's result, not this one's.
  const emptyState = membersQuery.isPlaceholderData ? (
    <SkeletonList />
  ) : (
    <EmptyState
      icon={SearchX}
      title={t('members.list.empty.title')}
      message={t('members.list.empty.message')}
    />
  );
  const inviteButton = (
    <Button
      label={t('members.invite.title')}
      icon={UserPlus}
      disabled={!isOnline}
      onPress={() => navigation.navigate('AdminInviteMembers')}
    />
  );

  return (
    <Screen
      title={t('members.list.title')}
      subtitle={count > 0 ? t('members.list.count', { count }) : organisation.name}
      footer={inviteButton}
    >
      <QueryList
        query={membersQuery}
        header={
          <SearchField placeholder={t('members.list.search')} value={text} onChangeText={setText} />
        }
        emptyState={emptyState}
        renderItem={renderMember}
      />
    </Screen>
  );
}

import { MemberForm } from '../../components/admin/members/MemberForm';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useMember } from '../../hooks/useAdminMembers';
import { useTranslation } from '../../hooks/useTranslation';

export function MemberScreen({ route }) {
  const { t } = useTranslation();
  const memberQuery = useMember(route.params.membershipId);
  if (memberQuery.data) {
    return <MemberForm member={memberQuery.data} onRefresh={memberQuery.refetch} />;
  }
  return (
    <Screen title={t('members.detail.title')}>
      <ScrollBody>
        <QueryState query={memberQuery} />
      </ScrollBody>
    </Screen>
  );
}

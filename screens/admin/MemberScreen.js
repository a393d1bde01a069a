import { MemberForm } from '../../components/admin/members/MemberForm';
import { PendingScreen } from '../../components/PendingScreen';
import { useMember } from '../../hooks/useAdminMembers';
import { useTranslation } from '../../hooks/useTranslation';

export function MemberScreen({ route }) {
  const { t } = useTranslation();
  const memberQuery = useMember(route.params.membershipId);
  if (memberQuery.data) {
    return <MemberForm member={memberQuery.data} onRefresh={memberQuery.refetch} />;
  }
  return <PendingScreen title={t('members.detail.title')} query={memberQuery} />;
}

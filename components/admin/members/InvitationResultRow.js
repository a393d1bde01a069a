import CircleX from 'lucide-react-native/icons/circle-x';
import Copy from 'lucide-react-native/icons/copy';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useResendInvitation } from '../../../hooks/useAdminMembers';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTranslation } from '../../../hooks/useTranslation';
import { Button } from '../../Button';
import { Card } from '../../Card';
import { IconTile } from '../../IconTile';
import { ListRow } from '../../ListRow';

const STATUS_TILES = {
  invited: { icon: MailCheck, tone: 'success' },
  emailNotSent: { icon: MailWarning, tone: 'warning' },
  alreadyMember: { icon: UserCheck, tone: 'neutral' },
  duplicate: { icon: Copy, tone: 'neutral' },
  invalid: { icon: CircleX, tone: 'danger' },
};

function ResendButton({ membershipId, onResent }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const resend = useResendInvitation(membershipId);
  return (
    <Button
      label={t('members.results.resend')}
      variant="secondary"
      isCompact
      disabled={!isOnline}
      isLoading={resend.isPending}
      onPress={() =>
        resend.mutate(undefined, { onSuccess: onResent, onError: (error) => showError(error) })
      }
    />
  );
}

/** `result` is an `import('../../../api/client').Schemas['InvitationResult']`. */
export function InvitationResultRow({ result, onResent }) {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow
        leading={<IconTile {...STATUS_TILES[result.status]} size={40} />}
        title={result.email ?? result.input}
        subtitle={t(`members.results.statuses.${result.status}`)}
      />
      {result.status === 'emailNotSent' && (
        <ResendButton membershipId={result.membershipId} onResent={onResent} />
      )}
    </Card>
  );
}

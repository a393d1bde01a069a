import CircleX from 'lucide-react-native/icons/circle-x';
import Copy from 'lucide-react-native/icons/copy';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import UserCheck from 'lucide-react-native/icons/user-check';
import { StyleSheet, View } from 'react-native';
import { useResendInvitation } from '../../../hooks/useAdminMembers';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTranslation } from '../../../hooks/useTranslation';
import { tones } from '../../../styles/colors';
import { spacing } from '../../../styles/spacing';
import { AppText } from '../../AppText';
import { Button } from '../../Button';
import { Card } from '../../Card';
import { IconTile } from '../../IconTile';

const STATUS_TILES = {
  invited: { icon: MailCheck, tone: 'success' },
  emailNotSent: { icon: MailWarning, tone: 'warning' },
  recipientRefused: { icon: MailWarning, tone: 'danger' },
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
  const { icon, tone } = STATUS_TILES[result.status];
  return (
    <Card>
      <View accessible style={styles.row}>
        <IconTile icon={icon} tone={tone} size={36} />
        <View style={styles.text}>
          <AppText variant="label">{result.email ?? result.input}</AppText>
          <AppText variant="caption" color={tones[tone].color}>
            {t(`members.results.statuses.${result.status}`)}
          </AppText>
        </View>
      </View>
      {result.status === 'emailNotSent' && (
        <ResendButton membershipId={result.membershipId} onResent={onResent} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  text: { flex: 1, gap: 1 },
});

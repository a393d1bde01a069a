import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useMembership } from '../../../hooks/useAccount';
import { useTranslation } from '../../../hooks/useTranslation';
import { colors } from '../../../styles/colors';
import { spacing } from '../../../styles/spacing';
import { getPersonName } from '../../../utils/personName';
import { AppText } from '../../AppText';
import { Avatar } from '../../Avatar';
import { Badge } from '../../Badge';
import { Card } from '../../Card';

/** @param {{member: import('../../../api/client').Schemas['AdminMember']}} props */
export function MemberRow({ member }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const isSelf = useMembership().id === member.id;
  const name = getPersonName(member);
  const badges = [
    isSelf && { label: t('members.list.you'), tone: 'success' },
    member.role !== 'employee' && { label: t(`people.roles.${member.role}`), tone: 'accent' },
    !member.hasSignedIn && { label: t('members.list.invited'), tone: 'warning' },
    member.team && { label: member.team, tone: 'neutral' },
  ].filter(Boolean);

  return (
    <Card
      onPress={() => navigation.navigate('AdminMember', { membershipId: member.id })}
      style={styles.row}
    >
      <Avatar name={name} />
      <View style={styles.text}>
        <AppText variant="subheading" numberOfLines={2}>
          {name}
        </AppText>
        {name !== member.email && (
          <AppText variant="caption" color={colors.textSecondary} numberOfLines={1}>
            {member.email}
          </AppText>
        )}
        {badges.length > 0 && (
          <View style={styles.badges}>
            {badges.map((badge) => (
              <Badge key={badge.tone} {...badge} />
            ))}
          </View>
        )}
      </View>
      <ChevronRight size={18} color={colors.textSecondary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
});

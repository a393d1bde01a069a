import { StyleSheet } from 'react-native';
import { useMembership } from '../../hooks/useAccount';
import { useTranslation } from '../../hooks/useTranslation';
import { surfaces } from '../../styles/surfaces';
import { spacing } from '../../styles/spacing';
import { getPersonName } from '../../utils/personName';
import { joinDetails } from '../../utils/resourceLabels';
import { Avatar } from '../Avatar';
import { RowCard } from '../RowCard';

/** The member's own name, team and role, as the button that opens their profile. */
export function ProfileCard({ onPress }) {
  const { t } = useTranslation();
  const membership = useMembership();
  const name = getPersonName(membership);
  return (
    <RowCard
      aria-label={t('people.more.editProfile', { name })}
      leading={<Avatar name={name} size={60} />}
      title={name}
      subtitle={joinDetails(membership.team, t(`people.roles.${membership.role}`))}
      onPress={onPress}
      style={[surfaces.selected, styles.card]}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.inset },
});

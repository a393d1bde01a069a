import { StyleSheet, View } from 'react-native';
import { useOfficeTime } from '../../hooks/useClock';
import { usePerson } from '../../hooks/usePeople';
import { useTranslation } from '../../hooks/useTranslation';
import { spacing } from '../../styles/spacing';
import { getPersonName } from '../../utils/personName';
import { joinDetails } from '../../utils/resourceLabels';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { SkeletonList } from '../Skeleton';
import { ContactButtons } from './ContactButtons';

/** The colleague who holds a desk during `interval`, for that desk's sheet. */
export function ColleagueCard({ membershipId, interval, onBookNearby }) {
  const { t } = useTranslation();
  const { formatRange } = useOfficeTime();
  const { data: person, isError, refetch } = usePerson(membershipId);

  if (!person) {
    const action = { label: t('common.retry'), onPress: () => refetch() };
    return isError ? (
      <Notice message={t('people.colleagueFailed')} action={action} />
    ) : (
      <SkeletonList rowCount={1} />
    );
  }

  const name = getPersonName(person);
  const subtitle = joinDetails(person.team, formatRange(interval));
  return (
    <Card testID="colleague-card">
      <ListRow leading={<Avatar name={name} />} title={name} subtitle={subtitle} />
      <View style={styles.actions}>
        <ContactButtons person={person} />
        <Button
          variant="secondary"
          isCompact
          label={t('people.bookNearby')}
          onPress={onBookNearby}
          style={styles.nearbyButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.control },
  nearbyButton: { flexGrow: 1, paddingHorizontal: spacing.control },
});

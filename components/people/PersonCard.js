import MapPin from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useMembership } from '../../hooks/useAccount';
import { useCentreOnResource } from '../../hooks/useCentreOnResource';
import { useNow, useOfficeTime } from '../../hooks/useClock';
import { useTranslation } from '../../hooks/useTranslation';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import { getPersonName } from '../../utils/personName';
import { parseInstant, parseRange } from '../../utils/time';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { ContactButtons } from './ContactButtons';

const MIN_WIDTH_FOR_FULL_LABEL = 375;

function DeskLabel({ desk }) {
  const { t } = useTranslation();
  const { formatTime } = useOfficeTime();
  const isLater = parseInstant(desk.start) > useNow();
  return (
    <AppText variant="caption" color={colors.free}>
      {isLater
        ? t('people.deskFrom', { desk: desk.name, time: formatTime(desk.start) })
        : desk.name}
    </AppText>
  );
}

function ShowOnMapButton({ person }) {
  const { t } = useTranslation();
  const centreOnResource = useCentreOnResource();
  const now = useNow();
  const { width, fontScale } = useWindowDimensions();
  const isFullLabelShown = width / fontScale >= MIN_WIDTH_FOR_FULL_LABEL;

  function showOnMap() {
    const { resourceId, floorId } = person.desk;
    const range = parseRange(person.desk);
    centreOnResource({ id: resourceId, floorId }, { range: range.start > now ? range : null });
  }

  return (
    <Button
      variant="secondary"
      isCompact
      icon={MapPin}
      label={isFullLabelShown ? t('people.showOnMap') : t('people.showOnMapShort')}
      aria-label={t('people.showOnMapLabel', { name: getPersonName(person) })}
      onPress={showOnMap}
      style={styles.mapButton}
    />
  );
}

export const PersonCard = memo(function PersonCard({ person }) {
  const { t } = useTranslation();
  const membership = useMembership();
  const { team, desk } = person;
  const name = getPersonName(person);
  const isSelf = person.id === membership.id;
  const isPrivate = isSelf && !membership.shareLocation;

  const subtitle = desk ? (
    <>
      {team && `${team} · `}
      <DeskLabel desk={desk} />
    </>
  ) : (
    team
  );

  return (
    <Card testID="person-card">
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={subtitle}
        trailing={isSelf && <Badge label={t('people.you')} />}
      />
      <View style={styles.actions}>
        {desk ? (
          <ShowOnMapButton person={person} />
        ) : (
          <AppText variant="caption" color={colors.textSecondary} style={styles.note}>
            {isPrivate ? t('people.ownDeskPrivate') : t('people.noDesk')}
          </AppText>
        )}
        {!isSelf && <ContactButtons person={person} />}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.control },
  mapButton: { flexGrow: 1, paddingHorizontal: spacing.control },
  note: { flex: 1 },
});

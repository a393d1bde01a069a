import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Chip, ChipRow } from '../components/Chip';
import { EmptyState } from '../components/EmptyState';
import { IconTile } from '../components/IconTile';
import { ListRow } from '../components/ListRow';
import { OptionRow } from '../components/OptionSheet';
import { QueryList } from '../components/QueryList';
import { Screen } from '../components/Screen';
import { useMembership } from '../hooks/useAccount';
import { useErrorToast } from '../hooks/useErrorToast';
import { useIsOnline } from '../hooks/useIsOnline';
import { useTranslation } from '../hooks/useTranslation';
import { useUpdateMembership } from '../hooks/useUpdateMembership';
import { useZonesByFloor } from '../hooks/useZones';
import { colors } from '../styles/colors';
import { spacing } from '../styles/spacing';

function FloorZones({ floor, selectedZoneId, disabled, onSelect }) {
  return (
    <Card role="radiogroup" aria-label={`${floor.name}, ${floor.buildingName}`}>
      <ListRow
        leading={<IconTile icon={Layers} size={40} />}
        title={floor.name}
        subtitle={floor.buildingName}
      />
      <ChipRow>
        {floor.zones.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            icon={id === selectedZoneId ? House : undefined}
            isSelected={id === selectedZoneId}
            disabled={disabled}
            onPress={() => onSelect(id)}
          />
        ))}
      </ChipRow>
    </Card>
  );
}

export function HomeZoneScreen({ navigation }) {
  const { t } = useTranslation();
  const membership = useMembership();
  const floorsQuery = useZonesByFloor();
  const update = useUpdateMembership();
  const showError = useErrorToast();
  const isOnline = useIsOnline();
  const selectedZoneId = (update.isPending ? update.variables : membership).homeZoneId;

  function selectZone(homeZoneId) {
    update.mutate(
      { homeZoneId },
      {
        onSuccess: () => navigation.goBack(),
        onError: (error) => showError(error, () => selectZone(homeZoneId)),
      },
    );
  }

  const header = floorsQuery.data?.length > 0 && (
    <View style={styles.header}>
      <AppText color={colors.textSecondary}>{t('settings.homeZone.description')}</AppText>
      <OptionRow
        title={t('settings.homeZone.none')}
        isSelected={selectedZoneId === null}
        disabled={!isOnline}
        onPress={() => selectZone(null)}
      />
    </View>
  );

  return (
    <Screen title={t('settings.homeZone.title')}>
      <QueryList
        query={floorsQuery}
        items={floorsQuery.data}
        header={header || null}
        renderItem={({ item }) => (
          <FloorZones
            floor={item}
            selectedZoneId={selectedZoneId}
            disabled={!isOnline}
            onSelect={selectZone}
          />
        )}
        emptyState={
          <EmptyState
            icon={House}
            title={t('settings.homeZone.empty.title')}
            message={t('settings.homeZone.empty.message')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.card },
});

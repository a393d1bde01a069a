import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { OptionRow } from '../../components/OptionSheet';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useTimezones } from '../../hooks/useAdminOrganisation';
import { useTranslation } from '../../hooks/useTranslation';
import { joinDetails } from '../../utils/resourceLabels';
import { formatUtcOffset, getTimezoneCity, searchTimezones } from '../../utils/timezones';

export function TimezoneScreen({ navigation, route }) {
  const { t } = useTranslation();
  const selectedName = route.params?.selectedName;
  const timezonesQuery = useTimezones();
  const [text, setText] = useState('');

  function renderTimezone({ item: { name, country, utcOffsetMinutes } }) {
    return (
      <OptionRow
        title={getTimezoneCity(name)}
        subtitle={joinDetails(country, formatUtcOffset(utcOffsetMinutes))}
        isSelected={name === selectedName}
        onPress={() => navigation.popTo('AdminOrganisation', { timezone: name })}
      />
    );
  }

  return (
    <Screen title={t('members.timezone.title')} subtitle={t('members.timezone.subtitle')}>
      <QueryList
        query={timezonesQuery}
        items={searchTimezones(timezonesQuery.data ?? [], text, selectedName)}
        keyExtractor={(option) => option.name}
        header={
          <SearchField
            placeholder={t('members.timezone.search')}
            value={text}
            onChangeText={setText}
          />
        }
        emptyState={
          <EmptyState
            icon={Globe}
            title={t('members.timezone.empty.title')}
            message={t('members.timezone.empty.message')}
          />
        }
        renderItem={renderTimezone}
      />
    </Screen>
  );
}

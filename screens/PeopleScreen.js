import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../components/Chip';
import { PeopleEmptyState } from '../components/people/PeopleEmptyState';
import { PersonCard } from '../components/people/PersonCard';
import { QueryList } from '../components/QueryList';
import { Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { SkeletonList } from '../components/Skeleton';
import { useOrganisation } from '../hooks/useAccount';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useInTodayCount, usePeopleSearch } from '../hooks/usePeople';
import { useTranslation } from '../hooks/useTranslation';
import { spacing } from '../styles/spacing';

const FILTERS = ['everyone', 'inToday', 'myTeam'];

function renderPerson({ item }) {
  return <PersonCard person={item} />;
}

export function PeopleScreen() {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const [text, setText] = useState('');
  const [filter, setFilter] = useState('everyone');
  const searchText = useDebouncedValue(text.trim());
  const peopleQuery = usePeopleSearch(searchText, filter);
  const { data: count } = useInTodayCount();

  const header = (
    <View style={styles.controls}>
      <SearchField placeholder={t('people.search')} value={text} onChangeText={setText} />
      <ChipRow isScrollable>
        {FILTERS.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={t(`people.filters.${name}`)}
            isSelected={name === filter}
            onPress={() => setFilter(name)}
          />
        ))}
      </ChipRow>
    </View>
  );

  // An empty placeholder is the previous search's result, not this one's.
  const emptyState = peopleQuery.isPlaceholderData ? (
    <SkeletonList />
  ) : (
    <PeopleEmptyState
      searchText={searchText}
      filter={filter}
      onShowEveryone={() => setFilter('everyone')}
    />
  );

  return (
    <Screen
      title={t('common.tabs.People')}
      subtitle={count > 0 ? t('people.inTodayCount', { count }) : organisation.name}
    >
      <QueryList
        query={peopleQuery}
        header={header}
        emptyState={emptyState}
        renderItem={renderPerson}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.control, marginBottom: -spacing.xs },
});

import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useResourcesByName } from '../../hooks/useResourcesByName';
import { useTranslation } from '../../hooks/useTranslation';
import { joinDetails } from '../../utils/resourceLabels';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { IconTile } from '../IconTile';
import { QueryState } from '../QueryState';
import { getResourceIcon } from '../resourceIcons';
import { RowCard } from '../RowCard';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';

function SearchResults({ query, onSelect }) {
  const { t } = useTranslation();
  if (query.data.items.length === 0) {
    return (
      <EmptyState
        isCompact
        icon={SearchX}
        title={t('map.search.emptyTitle')}
        message={t('map.search.emptyMessage')}
      />
    );
  }
  return (
    <>
      {query.data.items.map((resource) => (
        <RowCard
          key={resource.id}
          leading={<IconTile icon={getResourceIcon(resource)} size={40} />}
          title={resource.name}
          subtitle={joinDetails(resource.floorName, resource.buildingName)}
          onPress={() => onSelect(resource)}
        />
      ))}
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('map.search.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );
}

function NameSearch({ inputRef, onSelect }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useResourcesByName(text);
  return (
    <>
      <SearchField
        ref={inputRef}
        placeholder={t('map.search.placeholder')}
        value={text}
        onChangeText={setText}
      />
      <QueryState query={query}>
        {() => <SearchResults query={query} onSelect={onSelect} />}
      </QueryState>
    </>
  );
}

/** Finds a desk, room or piece of equipment by name on any floor. */
export function ResourceSearchSheet({ isOpen, onSelect, onClose }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);

  function selectResource(resource) {
    Keyboard.dismiss();
    onClose();
    onSelect(resource);
  }

  return (
    <Sheet
      isOpen={isOpen}
      isFixedHeight
      onOpened={() => inputRef.current?.focus()}
      title={t('map.search.title')}
      onClose={onClose}
    >
      <NameSearch inputRef={inputRef} onSelect={selectResource} />
    </Sheet>
  );
}

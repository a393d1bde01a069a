import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useResourceMatches } from '../../hooks/useReportResources';
import { useTranslation } from '../../hooks/useTranslation';
import { colors } from '../../styles/colors';
import { joinDetails } from '../../utils/resourceLabels';
import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';
import { IconTile } from '../IconTile';
import { OptionRow } from '../OptionSheet';
import { QueryState } from '../QueryState';
import { getResourceIcon } from '../resourceIcons';
import { RowCard } from '../RowCard';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';

function ResourceMatches({ resources, hasMore, selectedId, onSelect }) {
  const { t } = useTranslation();
  if (resources.length === 0) {
    return (
      <EmptyState
        isCompact
        icon={SearchX}
        title={t('faults.picker.emptyTitle')}
        message={t('faults.picker.emptyMessage')}
      />
    );
  }
  return (
    <>
      {resources.map((resource) => (
        <OptionRow
          key={resource.id}
          icon={getResourceIcon(resource)}
          title={resource.name}
          subtitle={joinDetails(resource.floorName, resource.buildingName)}
          isSelected={resource.id === selectedId}
          onPress={() => onSelect(resource)}
        />
      ))}
      {hasMore && (
        <AppText variant="caption" color={colors.textSecondary} align="center">
          {t('faults.picker.hasMore')}
        </AppText>
      )}
    </>
  );
}

function ResourceSearch(props) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useResourceMatches(text);
  return (
    <>
      <SearchField placeholder={t('faults.picker.search')} value={text} onChangeText={setText} />
      <QueryState query={query}>
        {({ items }) => (
          <ResourceMatches resources={items} hasMore={query.hasNextPage} {...props} />
        )}
      </QueryState>
    </>
  );
}

/** Shows the report's `resource` and opens a search for another one. */
export function ResourceField({ resource, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectResource(newResource) {
    setIsOpen(false);
    onChange(newResource);
  }

  return (
    <>
      <RowCard
        aria-label={t('faults.picker.change', { name: resource.name })}
        leading={<IconTile icon={getResourceIcon(resource)} />}
        title={resource.name}
        subtitle={resource.floorName}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        isFixedHeight
        title={t('faults.picker.title')}
        onClose={() => setIsOpen(false)}
      >
        <ResourceSearch selectedId={resource.id} onSelect={selectResource} />
      </Sheet>
    </>
  );
}

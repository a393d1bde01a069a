import { LinearGradient } from 'expo-linear-gradient';
import Info from 'lucide-react-native/icons/info';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useTranslation } from '../../hooks/useTranslation';
import { applyAlpha, colors } from '../../styles/colors';
import { spacing, TOUCH_TARGET } from '../../styles/spacing';
import { MAP_FILTERS } from '../../utils/map/pinState';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { TYPE_ICONS } from '../resourceIcons';

export const FILTER_BAR_HEIGHT = TOUCH_TARGET + spacing.control;

const SCRIM_COLORS = [0.96, 0.85, 0].map((alpha) => applyAlpha(colors.mapBackground, alpha));
const SCRIM_LOCATIONS = [0, 0.75, 1];
const FILTER_ICONS = { ...TYPE_ICONS, people: Users, faults: TriangleAlert };

/** Search, the filter chips and the legend, over the Map's upper edge. */
export function FilterBar({ filters, onChange, onSearchPress, onLegendPress }) {
  const { t } = useTranslation();
  const { haptics } = useServices();

  function toggleFilter(filter) {
    haptics.signalSelection();
    const otherFilters = filters.filter((other) => other !== filter);
    onChange(filters.includes(filter) ? otherFilters : [...filters, filter]);
  }

  return (
    <View style={styles.bar}>
      <LinearGradient colors={SCRIM_COLORS} locations={SCRIM_LOCATIONS} style={styles.scrim} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <IconButton icon={Search} label={t('map.search.title')} onPress={onSearchPress} />
        {MAP_FILTERS.map((filter) => (
          <Chip
            key={filter}
            role="checkbox"
            icon={FILTER_ICONS[filter]}
            label={t(`map.filters.${filter}`)}
            isSelected={filters.includes(filter)}
            onPress={() => toggleFilter(filter)}
          />
        ))}
        <Chip icon={Info} label={t('map.legend.title')} onPress={onLegendPress} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: spacing.control, left: 0, right: 0 },
  scrim: {
    position: 'absolute',
    top: -spacing.control,
    bottom: -spacing.control,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  content: { alignItems: 'center', gap: 6, paddingHorizontal: spacing.card },
});

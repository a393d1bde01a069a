import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useMapStore } from '../stores/mapStore';

/**
 * Returns a function that opens the Map on the floor of `resource` (`{id, floorId}`) and centres
 * on it. Its options are `shouldOpenSheet`, `range` and `panicBookingId`.
 */
export function useCentreOnResource() {
  const navigation = useNavigation();
  return useCallback(
    (resource, options) => {
      useMapStore.getState().focusResource(resource, options);
      navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
    },
    [navigation],
  );
}

import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';
import { changeOpenCount } from '../stores/overlayStore';

/** Runs `onBack` instead of navigating when Android's back button is pressed while `isActive`. */
export function useBackButton(isActive, onBack) {
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isActive]);
}

/** Hides everything below `layer` (`sheets` or `dialogs`) from screen readers while `isActive`. */
export function useModalLayer(layer, isActive) {
  useEffect(() => {
    if (!isActive) return undefined;
    changeOpenCount(layer, 1);
    return () => changeOpenCount(layer, -1);
  }, [layer, isActive]);
}

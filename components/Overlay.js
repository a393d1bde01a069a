import { Portal } from '@gorhom/portal';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { Keyboard } from 'react-native';

/** Renders `children` in the `sheets` or `dialogs` layer, with the calling screen's navigation. */
export function Overlay({ layer, children }) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  // The keyboard of an input below the overlay would cover the overlay's buttons.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal hostName={layer}>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}

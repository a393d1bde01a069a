import { StyleSheet, useWindowDimensions } from 'react-native';
import { SHORT_SCREEN_HEIGHT } from '../../../styles/spacing';
import { Button } from '../../Button';

/** A `Button` that shares the width of a `PanelRow`, and is compact on a short screen. */
export function PanelButton(props) {
  const isCompact = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  return <Button isCompact={isCompact} style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});

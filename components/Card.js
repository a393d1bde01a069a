import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/spacing';
import { surfaces } from '../styles/surfaces';
import { Touchable } from './Touchable';

/** With `onPress` the whole card is one button, so it must hold no other control. */
export function Card({ style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return <Container style={[surfaces.card, styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: spacing.card },
});

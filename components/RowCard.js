import { StyleSheet } from 'react-native';
import { surfaces } from '../styles/surfaces';
import { ListRow } from './ListRow';

/** A `ListRow` that is a card of its own. */
export function RowCard({ style, ...props }) {
  return <ListRow style={[surfaces.card, styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { minHeight: 60, padding: 14 },
});

import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { spacing } from '../styles/spacing';
import { AppText } from './AppText';

/** The heading of a group of cards, followed by `children` such as a count. */
export function SectionHeader({ title, children }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="control" color={colors.textSecondary} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.control },
  title: { flexShrink: 1, fontSize: 14 },
});

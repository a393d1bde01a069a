import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { colors } from '../styles/colors';
import { SHORT_SCREEN_HEIGHT, spacing } from '../styles/spacing';
import { AppText } from './AppText';
import { Button } from './Button';
import { Illustration } from './Illustration';

/** An illustration, a message and the next step. `action` holds a `Button`'s props. */
export function EmptyState({ icon, title, message, action, isCompact = false, children }) {
  const isSmall = useWindowDimensions().height < SHORT_SCREEN_HEIGHT || isCompact;
  return (
    <View style={styles.container}>
      <Illustration icon={icon} size={isSmall ? 120 : 200} />
      <AppText role="heading" variant={isSmall ? 'heading' : 'title'} align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color={colors.textSecondary} align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.control,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.screen,
  },
  message: { alignSelf: 'stretch' },
  action: { minWidth: 220, marginTop: spacing.card },
});

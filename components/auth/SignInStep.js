import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors } from '../../styles/colors';
import { TOUCH_TARGET, spacing } from '../../styles/spacing';
import { AppText } from '../AppText';
import { BackButton } from '../ScreenHeader';
import { BrandTile } from './BrandTile';

// Below this height the icon would push the input under the keyboard.
const MIN_HEIGHT_FOR_ICON = 720;

/** The frame of the e-mail, code and name screens. */
export function SignInStep({ icon, title, message, hasBackButton = true, children }) {
  const { height } = useWindowDimensions();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView style={styles.screen}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.bar}>{hasBackButton && <BackButton />}</View>
          <View style={styles.introduction}>
            {height >= MIN_HEIGHT_FOR_ICON && <BrandTile icon={icon} />}
            <AppText role="heading" variant="title" align="center" style={styles.text}>
              {title}
            </AppText>
            <AppText color={colors.textSecondary} align="center" style={styles.text}>
              {message}
            </AppText>
          </View>
          {children}
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.inset, padding: spacing.screen, paddingTop: spacing.card },
  bar: { minHeight: TOUCH_TARGET },
  introduction: { alignItems: 'center', gap: spacing.card, marginBottom: spacing.xs },
  text: { alignSelf: 'stretch' },
});

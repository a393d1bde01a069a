import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../hooks/useTranslation';
import { colors, shadows } from '../styles/colors';
import { spacing } from '../styles/spacing';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { IconButton } from './IconButton';

// A longer title would wrap beside the back button on a narrow phone.
const MAX_LARGE_TITLE_LENGTH = 14;

export function BackButton() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return <IconButton icon={ArrowLeft} label={t('common.back')} onPress={navigation.goBack} />;
}

/** The title above the glowing line. `children` replace the title and subtitle. */
export function ScreenHeader({ title, subtitle, hasBackButton, trailing, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.control }]}>
      <View style={styles.row}>
        {hasBackButton && <BackButton />}
        <View style={styles.titles}>
          {children ?? (
            <>
              <AppText
                role="heading"
                variant={
                  hasBackButton && title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'
                }
                numberOfLines={2}
                maxFontSizeMultiplier={1.2}
              >
                {title}
              </AppText>
              {Boolean(subtitle) && (
                <AppText variant="caption" color={colors.textSecondary} numberOfLines={1}>
                  {subtitle}
                </AppText>
              )}
            </>
          )}
        </View>
        {trailing}
      </View>
      <Gradient name="glowLine" style={styles.glowLine} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1, backgroundColor: colors.background },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.card,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.control,
  },
  titles: { flex: 1 },
  glowLine: { height: 2, boxShadow: shadows.halo },
});

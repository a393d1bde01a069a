import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { BrandTile } from '../../components/auth/BrandTile';
import { WelcomeIllustration } from '../../components/auth/WelcomeIllustration';
import { Button } from '../../components/Button';
import { useTranslation } from '../../hooks/useTranslation';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <BrandTile icon={MapPin} size={34} />
          <AppText variant="heading">{t('auth.welcome.brand')}</AppText>
        </View>
        <View style={styles.illustration}>
          <WelcomeIllustration />
        </View>
        <AppText
          role="heading"
          variant="title"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.title}
        >
          {t('auth.welcome.title')}
          {'\n'}
          <Text style={styles.accent}>{t('auth.welcome.titleAccent')}</Text>
        </AppText>
        <AppText color={colors.textSecondary} align="center">
          {t('auth.welcome.message')}
        </AppText>
        <Button
          label={t('auth.welcome.action')}
          icon={Mail}
          onPress={() => navigation.navigate('Email')}
          style={styles.action}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.card, padding: spacing.screen },
  brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 10 },
  illustration: { flexGrow: 1, minHeight: 180, marginHorizontal: -spacing.screen },
  title: { fontSize: 32, lineHeight: 38 },
  accent: { color: colors.textAccent },
  action: { marginTop: spacing.inset, marginBottom: spacing.control },
});

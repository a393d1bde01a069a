import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../hooks/useTranslation';
import { colors } from '../styles/colors';
import { spacing } from '../styles/spacing';
import { InputBox } from './InputBox';
import { Touchable } from './Touchable';

const MAX_QUERY_LENGTH = 100;

export function SearchField({ placeholder, value, onChangeText, ...props }) {
  const { t } = useTranslation();
  const clearButton = (
    <Touchable
      aria-label={t('common.clearSearch')}
      onPress={() => onChangeText('')}
      style={styles.clearButton}
    >
      <X size={18} color={colors.textSecondary} />
    </Touchable>
  );
  return (
    <InputBox
      role="searchbox"
      aria-label={placeholder}
      icon={Search}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={value !== '' && clearButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { alignItems: 'center', justifyContent: 'center', marginRight: -spacing.card },
});

import { StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import { MAX_TEXT_LENGTH, countCharacters } from '../../utils/faults';
import { AppText } from '../AppText';
import { TextField } from '../TextField';

/** A multi-line field with a counter. It accepts excess text, so that pasting cuts nothing off. */
export function CountedTextField({ value, error, ...props }) {
  const { t } = useTranslation();
  const characterCount = countCharacters(value);
  const isTooLong = characterCount > MAX_TEXT_LENGTH;

  return (
    <TextField
      multiline
      value={value}
      error={isTooLong ? t('faults.tooLong', { max: MAX_TEXT_LENGTH }) : error}
      footer={
        <AppText
          variant="caption"
          align="right"
          color={isTooLong ? colors.booked : colors.textSecondary}
          style={styles.counter}
        >
          {`${characterCount} / ${MAX_TEXT_LENGTH}`}
        </AppText>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  counter: { paddingBottom: spacing.card },
});

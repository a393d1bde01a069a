import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../hooks/useTranslation';
import { colors } from '../../../styles/colors';
import { addAttribute } from '../../../utils/admin/resourceForm';
import { KNOWN_ATTRIBUTES, formatAttribute } from '../../../utils/resourceLabels';
import { Chip, ChipRow } from '../../Chip';
import { getAttributeIcon } from '../../resourceIcons';
import { SectionHeader } from '../../SectionHeader';
import { TextField } from '../../TextField';
import { Touchable } from '../../Touchable';

/** A chip for each known or chosen attribute, and on request an input for any other. */
export function AttributeField({ values: { attributes, attributeText }, error, onChange }) {
  const { t } = useTranslation();
  const options = [...new Set([...KNOWN_ATTRIBUTES, ...attributes])];
  const isInputShown = attributeText !== null || Boolean(error);

  function toggleAttribute(attribute) {
    const others = attributes.filter((other) => other !== attribute);
    onChange({ attributes: attributes.includes(attribute) ? others : [...others, attribute] });
  }

  function addTypedAttribute() {
    onChange({ attributes: addAttribute(attributes, attributeText), attributeText: null });
  }

  return (
    <>
      <View>
        <SectionHeader title={t('admin.resource.attributes')} />
        <ChipRow>
          {options.map((attribute) => (
            <Chip
              key={attribute}
              role="checkbox"
              label={formatAttribute(attribute, t)}
              icon={getAttributeIcon(attribute)}
              isSelected={attributes.includes(attribute)}
              onPress={() => toggleAttribute(attribute)}
            />
          ))}
          {!isInputShown && (
            <Chip
              label={t('admin.resource.custom')}
              aria-label={t('admin.resource.otherAttribute')}
              icon={Plus}
              onPress={() => onChange({ attributeText: '' })}
            />
          )}
        </ChipRow>
      </View>
      {isInputShown && (
        <TextField
          label={t('admin.resource.otherAttribute')}
          value={attributeText ?? ''}
          placeholder={t('admin.resource.otherAttributePlaceholder')}
          error={error}
          autoFocus={attributeText === ''}
          returnKeyType="done"
          trailing={
            <Touchable
              aria-label={t('admin.resource.addAttribute')}
              onPress={addTypedAttribute}
              style={styles.addButton}
            >
              <Plus size={20} color={colors.textAccent} />
            </Touchable>
          }
          onChangeText={(text) => onChange({ attributeText: text })}
          onSubmitEditing={addTypedAttribute}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  addButton: { alignItems: 'flex-end', justifyContent: 'center' },
});

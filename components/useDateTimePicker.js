import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useOfficeTime } from '../hooks/useClock';
import { useTranslation } from '../hooks/useTranslation';
import { colors } from '../styles/colors';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

function InlinePickerForm({ InlinePicker, options, onClose }) {
  const { t, language } = useTranslation();
  const timezoneNote = useOfficeTime().formatTimezoneNote(options.value);
  const [value, setValue] = useState(options.value);

  function confirmValue() {
    onClose();
    options.onChange(value);
  }

  return (
    <>
      {timezoneNote && <AppText color={colors.textSecondary}>{timezoneNote}</AppText>}
      <View style={styles.picker}>
        <InlinePicker {...options} language={language} value={value} onChange={setValue} />
      </View>
      <Button label={t('common.done')} onPress={confirmValue} />
    </>
  );
}

/**
 * The system's date or time picker, in the organisation's timezone. Render `pickerSheet` and call
 * `openPicker({title, mode, value, minimum?, maximum?, onChange})`, all times being instants.
 */
export function useDateTimePicker() {
  const { openDialog, InlinePicker } = useServices().dateTimePicker;
  const { timezone } = useOfficeTime();
  const [request, setRequest] = useState(null);
  const closeSheet = () => setRequest(null);

  function openPicker({ title, ...pickerOptions }) {
    const options = { ...pickerOptions, timezone };
    if (openDialog) openDialog(options);
    else setRequest({ title, options });
  }

  const pickerSheet = request && (
    <Sheet isOpen title={request.title} isContentDraggable={false} onClose={closeSheet}>
      <InlinePickerForm
        InlinePicker={InlinePicker}
        options={request.options}
        onClose={closeSheet}
      />
    </Sheet>
  );
  return { openPicker, pickerSheet };
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});

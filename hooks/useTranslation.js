import { useServices } from '../context/ServicesContext';
import { chooseLanguage, getTranslator } from '../locales';
import { usePreferencesStore } from '../stores/preferencesStore';

/** Returns `{t, language, formatError}` for the chosen language, else the phone's. */
export function useTranslation() {
  const { device } = useServices();
  const language = usePreferencesStore((state) => state.language);
  return getTranslator(language ?? chooseLanguage(device.languageCodes));
}

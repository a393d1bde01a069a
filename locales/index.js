import { I18n } from 'i18n-js';
import { de } from './de';
import { en } from './en';

export const translations = { en, de };

const DEFAULT_LANGUAGE = 'en';

function createTranslator(language) {
  const i18n = new I18n(translations, { locale: language });
  const t = (key, values) => i18n.t(key, values);

  /** Returns the sentence for an `ApiError`; its details are available as placeholders. */
  const formatError = (error) =>
    t(`errors.${error.code}`, { ...error.details, defaultValue: t('errors.unknown') });

  return { t, formatError, language };
}

const translators = { en: createTranslator('en'), de: createTranslator('de') };

export function getTranslator(language) {
  return translators[language];
}

/** Returns the first supported language among the phone's `languageCodes`. */
export function chooseLanguage(languageCodes) {
  return languageCodes.find((code) => code in translations) ?? DEFAULT_LANGUAGE;
}

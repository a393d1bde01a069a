import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useTranslation } from '../../hooks/useTranslation';
import { chooseLanguage, getTranslator, translations } from '../../locales';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { OptionSheet } from '../OptionSheet';
import { RowCard } from '../RowCard';

/** Returns the name of `language` in that language. */
function getLanguageName(language) {
  const { t } = getTranslator(language);
  return t('settings.language.name');
}

export function LanguageSetting() {
  const { t, language } = useTranslation();
  const { device } = useServices();
  const { language: chosenLanguage, setLanguage } = usePreferencesStore();
  const [isOpen, setIsOpen] = useState(false);

  const options = [
    {
      value: null,
      label: t('settings.language.phone'),
      description: getLanguageName(chooseLanguage(device.languageCodes)),
    },
    ...Object.keys(translations).map((value) => ({ value, label: getLanguageName(value) })),
  ];

  return (
    <>
      <RowCard
        icon={Languages}
        title={t('settings.language.title')}
        subtitle={getLanguageName(language)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('settings.language.title')}
        options={options}
        value={chosenLanguage}
        onChange={setLanguage}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

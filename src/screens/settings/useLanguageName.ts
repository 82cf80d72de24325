import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/appContext';
import type { LanguageChoice } from '../../i18n/languages';
import { LANGUAGE_NAMES, languageFor } from '../../i18n/languages';

export function useLanguageName() {
  const { t } = useTranslation();
  const { device } = useServices();
  return (choice: LanguageChoice) => {
    const language = LANGUAGE_NAMES[languageFor(choice, device.languages())];
    return choice === 'system'
      ? t('settings.language.system', { language })
      : language;
  };
}

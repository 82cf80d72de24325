import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardList } from '../../components/CardList';
import { Choice } from '../../components/Choice';
import { HeaderCard } from '../../components/HeaderCard';
import { CheckIcon } from '../../components/icons';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { usePrefs } from '../../hooks/appContext';
import { LANGUAGE_CHOICES } from '../../i18n/languages';
import { usePalette } from '../../theme';
import { useLanguageName } from './useLanguageName';

export function LanguageScreen() {
  const { t } = useTranslation();
  const { primary } = usePalette();
  const languageName = useLanguageName();
  const { locale, update } = usePrefs(prefs => prefs);
  const title = t('settings.language.title');
  return (
    <Screen header={<HeaderCard title={title} />}>
      <View role="radiogroup" aria-label={title}>
        <CardList>
          {LANGUAGE_CHOICES.map(choice => (
            <Choice
              key={choice}
              checked={choice === locale}
              onPress={() => update({ locale: choice })}
            >
              <Row
                title={languageName(choice)}
                trailing={
                  choice === locale && <CheckIcon size={20} color={primary} />
                }
              />
            </Choice>
          ))}
        </CardList>
      </View>
    </Screen>
  );
}

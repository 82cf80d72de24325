export const LANGUAGES = ['en', 'es', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;
export type LanguageChoice = (typeof LANGUAGE_CHOICES)[number];

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
};

export function languageFor(
  choice: LanguageChoice,
  systemTags: string[],
): Language {
  const wanted = [choice, ...systemTags.map(tag => tag.split('-')[0])];
  return (
    wanted.flatMap(code =>
      LANGUAGES.filter(language => language === code),
    )[0] ?? 'en'
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

/** A typed number from 1 to `max`: its last valid value, and the props for its `Field`. */
export function useWholeNumber(initial: number, max: number) {
  const { t } = useTranslation();
  const [{ text, value }, setTyped] = useState({
    text: String(initial),
    value: initial,
  });
  const parse = v.safeParser(
    v.pipe(
      v.string(),
      v.trim(),
      v.nonEmpty(t('common.number.empty')),
      v.digits(t('common.number.notWhole')),
      v.transform(Number),
      v.minValue(1, t('common.number.tooSmall')),
      v.maxValue(max, t('common.number.tooLarge', { max })),
    ),
  );
  function onChangeText(typed: string) {
    const parsed = parse(typed);
    setTyped({ text: typed, value: parsed.success ? parsed.output : value });
  }
  const error = parse(text).issues?.[0].message;
  return {
    value,
    isValid: !error,
    field: {
      value: text,
      onChangeText,
      error,
      inputMode: 'numeric',
      selectTextOnFocus: true,
    } as const,
  };
}

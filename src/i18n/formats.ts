import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import type { i18n } from 'i18next';
import type { ErrorCode } from '../engine/errors';
import type { SourceFormat } from '../engine/formats';
import { FORMATS } from '../engine/formats';
import type { Size } from '../engine/geometry';
import type { ImageInfo } from '../engine/types';
import { languageFor } from './languages';

const DATE_LOCALES = { en: enUS, es, fr };
const UNITS = ['b', 'kb', 'mb', 'gb'] as const;

export const dimensions = ({ width, height }: Size) => `${width}×${height}`;

export const dotted = (...facts: (string | false | null | undefined)[]) =>
  facts.filter(Boolean).join(' · ');

/** How figures, dates and codes are put into words in one language. */
export function createFormats({ t, language }: i18n) {
  const locale = DATE_LOCALES[languageFor('system', [language])];
  const withDigits = (digits: number) =>
    new Intl.NumberFormat(language, {
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  const integer = withDigits(0);
  const decimal = withDigits(1);
  const percent = new Intl.NumberFormat(language, { style: 'percent' });
  const figure = (value: number) =>
    (value < 100 ? decimal : integer).format(value);

  function bytes(count: number): string {
    const power = UNITS.findIndex((_, i) => count < 999.5 * 1024 ** i);
    const unit = UNITS[power] ?? 'gb';
    const value = count / 1024 ** UNITS.indexOf(unit);
    const isWhole = unit === 'b' || (unit === 'kb' && value >= 10);
    return t(`common.bytes.${unit}`, {
      value: isWhole ? integer.format(value) : figure(value),
    });
  }

  function formatName(source: SourceFormat): string {
    if (source === 'other') {
      return t('common.otherFormat');
    }
    return source === 'heic' ? 'HEIC' : FORMATS[source].label;
  }

  return {
    bytes,
    figure,
    imageFacts: (info: ImageInfo) =>
      dotted(formatName(info.format), dimensions(info), bytes(info.bytes)),
    beforeAndAfter: (before: number, after: number) =>
      `${bytes(before)} → ${bytes(after)}`,
    saving: (saved: number) =>
      t(saved < 0 ? 'common.grewBy' : 'common.saved', {
        size: bytes(Math.abs(saved)),
      }),

    ratio(before: number, after: number): string {
      const times = Math.max(before, after) / Math.min(before, after);
      if (times < 1.01) {
        return t('common.sameSize');
      }
      // "1.0× smaller" would say nothing.
      const amount =
        times < 1.2
          ? percent.format(Math.abs(after - before) / before)
          : `${figure(times)}×`;
      return t(after < before ? 'common.smaller' : 'common.larger', { amount });
    },

    error: (code: ErrorCode, source?: SourceFormat) =>
      t(
        code === 'UNSUPPORTED_SOURCE' && source === 'heic'
          ? 'errors.noHeicCodec'
          : `errors.${code}`,
      ),

    time: (iso: string) => format(iso, 'p', { locale }),

    day(iso: string): string {
      const recent = (['common.today', 'common.yesterday'] as const)[
        differenceInCalendarDays(Date.now(), iso)
      ];
      return recent ? t(recent) : format(iso, 'PP', { locale });
    },
  };
}

export type Formats = ReturnType<typeof createFormats>;

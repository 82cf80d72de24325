import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TRANSPARENT, WHITE } from '../engine/colour';
import { metrics, swatches, themedStyles } from '../theme';
import { Choice } from './Choice';
import { Field } from './Field';
import { Section } from './Section';
import { Segmented } from './Segmented';

const PLAIN = { white: WHITE, transparent: TRANSPARENT };
const SWATCH_NAMES = Object.keys(swatches) as (keyof typeof swatches)[];

interface ColourProps {
  value: string;
  onChange(colour: string): void;
}

const parseHex = (text: string) =>
  /^#?([0-9a-f]{6})$/.exec(text.trim().toLowerCase())?.[1];

function ColourChoice({ value, onChange }: ColourProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState(value);
  function type(typed: string) {
    setText(typed);
    const digits = parseHex(typed);
    if (digits) {
      onChange(`#${digits}`);
    }
  }
  return (
    <View>
      <View
        role="radiogroup"
        aria-label={t('common.background.colour')}
        style={styles.swatches}
      >
        {SWATCH_NAMES.map(name => {
          const checked = swatches[name] === value;
          return (
            <Choice
              key={name}
              aria-label={t(`common.background.${name}`)}
              checked={checked}
              onPress={() => type(swatches[name])}
              style={[styles.ring, checked && styles.checked]}
            >
              <View
                style={[styles.swatch, { backgroundColor: swatches[name] }]}
              />
            </Choice>
          );
        })}
      </View>
      <Field
        label={t('common.background.hex')}
        value={text}
        onChangeText={type}
        autoCapitalize="none"
        error={
          parseHex(text)
            ? undefined
            : t('common.background.badHex', { colour: value })
        }
      />
    </View>
  );
}

interface Props extends ColourProps {
  title: string;
  allowsTransparent: boolean;
}

export function BackgroundChoice({
  title,
  allowsTransparent,
  value,
  onChange,
}: Props) {
  const { t } = useTranslation();
  // Remembered, so that typing white into the field does not close it.
  const [isColour, setIsColour] = useState(
    value !== WHITE && value !== TRANSPARENT,
  );
  const plain =
    value === TRANSPARENT && allowsTransparent ? 'transparent' : 'white';
  return (
    <Section title={title}>
      <Segmented
        label={title}
        values={
          allowsTransparent
            ? ['white', 'transparent', 'colour']
            : ['white', 'colour']
        }
        value={isColour ? 'colour' : plain}
        labelOf={kind => t(`common.background.${kind}`)}
        onChange={kind => {
          setIsColour(kind === 'colour');
          if (kind !== 'colour' || !isColour) {
            onChange(kind === 'colour' ? swatches.black : PLAIN[kind]);
          }
        }}
      />
      {isColour && <ColourChoice value={value} onChange={onChange} />}
    </Section>
  );
}

const useStyles = themedStyles(palette => ({
  swatches: { flexDirection: 'row', justifyContent: 'space-between' },
  ring: { alignItems: 'center', borderRadius: metrics.touch / 2 },
  checked: { borderWidth: 2, borderColor: palette.primary },
  swatch: {
    width: 34,
    height: 34,
    borderRadius: 17,
    borderWidth: 1,
    borderColor: palette.outline,
  },
}));

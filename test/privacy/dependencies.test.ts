/** @jest-environment node */
import { dependencies } from '../../package.json';

/**
 * Before adding a package or a version, search it for network use. Of these,
 * react-native, react-native-svg and the slider can load an address they are
 * given, and the checks beside this one keep us from giving them any.
 */
const REVIEWED = [
  '@react-native-async-storage/async-storage@3.2.1',
  '@react-native-community/slider@5.2.2',
  '@react-native-documents/picker@12.1.0',
  '@react-navigation/native@7.5.5',
  '@react-navigation/stack@7.12.3',
  'base64-js@1.5.1',
  'crc-32@1.2.2',
  'date-fns@4.4.0',
  'i18next@26.7.2',
  'intl-pluralrules@2.0.1',
  'lucide-react-native@1.89.0',
  'p-limit@7.3.3',
  'react@19.2.3',
  'react-i18next@17.1.13',
  'react-native@0.86.3',
  'react-native-gesture-handler@2.33.0',
  'react-native-haptic-feedback@3.0.0',
  'react-native-image-picker@8.3.0',
  'react-native-localize@3.7.2',
  'react-native-permissions@5.6.2',
  'react-native-safe-area-context@5.11.1',
  'react-native-screens@4.28.0',
  'react-native-svg@15.16.2',
  'valibot@1.6.0',
  'zustand@5.1.2',
];

function departuresFromReview(versions: Record<string, string>): string[] {
  const used = Object.entries(versions).map(entry => entry.join('@'));
  return [
    ...used.filter(one => !REVIEWED.includes(one)).map(one => `+ ${one}`),
    ...REVIEWED.filter(one => !used.includes(one)).map(one => `- ${one}`),
  ];
}

describe('the runtime dependencies', () => {
  it('are the reviewed ones', () => {
    expect(departuresFromReview(dependencies)).toEqual([]);
  });

  it.each([
    ['a new package', 'a-tracker'],
    ['a new version', 'zustand'],
  ])('would be caught with %s', (_breach, name) => {
    const planted = { ...dependencies, [name]: '99.0.0' };

    expect(departuresFromReview(planted)).toContain(`+ ${name}@99.0.0`);
  });
});

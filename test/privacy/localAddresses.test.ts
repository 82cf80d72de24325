/** @jest-environment node */
import { createImageEngine } from '../../src/engine/createImageEngine';
import type { Primitives } from '../../src/engine/primitives';
import type { SourceFile } from './sourceFiles';
import { appScripts, codeMatching, findings, sourceFile } from './sourceFiles';

describe('the engine', () => {
  const ADDRESSES = [
    'https://example.invalid/a.jpg',
    '//example.invalid/a.jpg',
    'content://media/1',
    'file:///sdcard/a.jpg',
    '../a.jpg',
  ];

  /** Makes every call with every address, and tells which reached the device. */
  async function addressesPassedOn(create: (native: Primitives) => object) {
    const primitive = jest.fn().mockRejectedValue(new Error());
    const engine = create(
      new Proxy({} as Primitives, { get: () => primitive }),
    );
    await Promise.allSettled(
      Object.values(engine).flatMap(call =>
        ADDRESSES.map(address => call(address, {})),
      ),
    );
    return primitive.mock.calls.flat();
  }

  it('passes no address from outside the cache to the device', async () => {
    expect(await addressesPassedOn(createImageEngine)).toEqual([]);
  });

  it('would be caught with a call that skips the guard', async () => {
    const planted = (native: Primitives) => ({
      ...createImageEngine(native),
      measure: (path: string) => native.inspect(path),
    });

    expect(await addressesPassedOn(planted)).toEqual(ADDRESSES);
  });
});

describe('a picture on screen', () => {
  const cachedImage = sourceFile('src/components/CachedImage.tsx');
  const LOADER =
    '^(Image(Background)?|FeImage|\\w*Svg\\w*(Uri|Xml|Ast|Css)|\\w*LocalSvg)$';

  /** What takes an address in react-native, react-native-svg and the slider. */
  const loadersIn = (source: SourceFile) =>
    codeMatching(source, {
      any: [
        {
          any: [{ kind: 'import_specifier' }, { kind: 'export_specifier' }],
          has: { field: 'name', regex: LOADER },
          inside: {
            stopBy: 'end',
            has: { field: 'source', regex: '^.react-native' },
          },
        },
        {
          kind: 'member_expression',
          has: { field: 'property', regex: LOADER },
        },
        { regex: LOADER, inside: { kind: 'object_pattern', stopBy: 'end' } },
        { kind: 'string_fragment', regex: '^react-native(-svg)?/' },
        { kind: 'property_identifier', regex: '(thumb|[tT]rack)Image$' },
      ],
    });

  const strayAddressesIn = (source: SourceFile) =>
    codeMatching(source, {
      kind: 'jsx_attribute',
      regex: '^(source|src|srcSet|\\w+Source)=',
    }).filter(prop => prop !== 'source={{ uri: files.displayUri(path) }}');

  it('is always a CachedImage', () => {
    const others = appScripts().filter(({ file }) => file !== cachedImage.file);

    expect(findings(others, loadersIn)).toEqual([]);
  });

  it.each([
    "import { Image } from 'react-native';",
    "import { ImageBackground as Backdrop } from 'react-native';",
    "export { Image } from 'react-native-svg';",
    "import { SvgUri } from 'react-native-svg';",
    "import Photo from 'react-native/Libraries/Image/Image';",
    "const { Image } = require('react-native');",
    'const photo = <Animated.Image source={remote} />;',
    'const slider = <Slider thumbImage={remote} />;',
  ])('would be caught with %s', text => {
    expect(loadersIn({ file: 'Planted.tsx', text })).toHaveLength(1);
  });

  it('takes its address from displayUri', () => {
    expect(loadersIn(cachedImage)).toEqual(['Image']);
    expect(strayAddressesIn(cachedImage)).toEqual([]);
  });

  it('would be caught taking any other', () => {
    const text = cachedImage.text.replace('files.displayUri(path)', 'path');

    expect(strayAddressesIn({ ...cachedImage, text })).toHaveLength(1);
  });
});

/** @jest-environment node */
import type { SourceFile } from './sourceFiles';
import {
  appScripts,
  codeMatching,
  findings,
  sourcesUnder,
} from './sourceFiles';

const REMOTE_ADDRESS = /\b(https?|wss?|ftp):\/\//;

/** Linking hands an address to the browser; NativeModules leads to Networking. */
const SCRIPT_APIS =
  /^(fetch|XMLHttpRequest|WebSocket(Module)?|EventSource|sendBeacon|Networking|Linking|NativeModules)$/;

const ANDROID_APIS = [
  /\bjavax?\.net\b|\bandroid\.net\.(?!Uri\b)/,
  /okhttp|\bcom\.facebook\.react\.modules\.(network|websocket)/,
  /Socket|DatagramChannel|\bOs\.socket/,
  /\bandroid\.webkit|DownloadManager/,
];

const IOS_APIS = [
  /URL(Session|Connection|Request)|RCTNetworking/,
  /\bimport\s+<?(CF)?Network\b|\bNW[A-Z]\w+|\bnw_\w+/,
  /Socket|\b(socket|getaddrinfo)\(|getStreamsToHost/,
  /WebKit|CloudKit|MultipeerConnectivity|Ubiquit/,
];

const inScript = (source: SourceFile) =>
  codeMatching(source, {
    any: [
      'identifier',
      'property_identifier',
      'shorthand_property_identifier',
      'shorthand_property_identifier_pattern',
      'string_fragment',
    ].map(kind => ({ kind })),
    regex: `${SCRIPT_APIS.source}|${REMOTE_ADDRESS.source}`,
  });

const inNativeCode =
  (apis: RegExp[]) =>
  ({ text }: SourceFile) =>
    [...apis, REMOTE_ADDRESS].flatMap(api => text.match(api)?.[0] ?? []);

describe.each([
  {
    language: 'TypeScript',
    sources: appScripts(),
    networkUses: inScript,
    host: 'src/engine/source.ts',
    breaches: [
      'fetch(address, { body });',
      'const { fetch: send } = globalThis;',
      "globalThis['fetch'](address);",
      'new XMLHttpRequest();',
      'new WebSocket(address);',
      "import { Linking } from 'react-native';",
      'const address = `https://example.invalid/${name}`;',
    ],
  },
  {
    language: 'Kotlin',
    sources: ['android/app/src', 'modules/imaging/android/src'].flatMap(
      folder => sourcesUnder(folder, /\.(kt|java)$/),
    ),
    networkUses: inNativeCode(ANDROID_APIS),
    host: 'ImagingModule.kt',
    breaches: [
      'import java.net.URL',
      'import android.net.http.HttpEngine',
      'import okhttp3.OkHttpClient',
      'import java.nio.channels.SocketChannel',
      'import android.webkit.WebView',
      'Uri.parse("https://example.invalid")',
    ],
  },
  {
    language: 'Swift and Objective-C++',
    sources: ['ios/Snugshot', 'modules/imaging/ios'].flatMap(folder =>
      sourcesUnder(folder, /\.(swift|mm?|h|c|cpp)$/),
    ),
    networkUses: inNativeCode(IOS_APIS),
    host: 'SnugshotImagingModule.mm',
    breaches: [
      'URLSession.shared.uploadTask(with: request, fromFile: url)',
      '[NSURLConnection connectionWithRequest:request delegate:nil];',
      'import Network',
      '#import <CloudKit/CloudKit.h>',
      'socket(AF_INET, SOCK_STREAM, 0)',
      'Data(contentsOf: URL(string: "https://example.invalid")!)',
    ],
  },
])('our $language', ({ sources, networkUses, host, breaches }) => {
  it('uses no network API', () => {
    expect(findings(sources, networkUses)).toEqual([]);
  });

  it.each(breaches)('would be caught with %s', breach => {
    const planted = sources
      .filter(({ file }) => file.endsWith(host))
      .map(({ file, text }) => ({ file, text: `${text}\n${breach}` }));

    expect(findings(planted, networkUses)).toHaveLength(1);
  });
});

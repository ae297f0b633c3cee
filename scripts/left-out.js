// Metro bundles all that a library's entry file re-exports. These lists cut the large parts that the app never
// touches. Each entry is [importing file, what it imports]; any other importer still gets the real module.

/** Cut in development too, so that using one fails at once: then delete it here. */
const UNUSED_FEATURES = [
  ['react-native-reanimated/src/layoutReanimation/index.ts', /^\.\/default(Animations|Transitions)$/],
  [
    'react-native-reanimated/src/index.ts',
    /^\.\/(screenTransition|interpolateColor|component\/PerformanceMonitor)$/,
  ],
  ['react-native-gesture-handler/src/index.ts', /^\.\/components\/(?!GestureHandlerRootView$)/],
  ['react-native-svg/src/elements.ts', /^\.\/elements\/filters\//],
  ['react-native-svg/src/ReactNativeSVG.ts', /^\.\/xml$/],
  ['react-native-svg/lib/module/ReactNativeSVG.web.js', /^\.\/xml$/],
  ['react-native-svg/lib/module/web/WebShape.js', /SvgTouchableMixin$/],
  ['react-native-web/dist/index.js', /\/(CheckBox|LayoutAnimation|PanResponder|Picker|Switch|Touchable)$/],
  ['axios/lib/adapters/adapters.js', /^\.\/fetch\.js$/],
  ['expo-crypto/build/Crypto.js', /^\.\/aes$/],
  ['expo-router/build/exports.js', /^\.\/layouts\/experimental-stack$/],
];

/** Called only in development, or only on another platform than the one that bundles this file. */
const NEVER_RUN_IN_RELEASE = [
  [
    'react-native-reanimated/src/createAnimatedComponent/AnimatedComponent.tsx',
    /^\.\.\/layoutReanimation\/web/,
  ],
  ['react-native-reanimated/src/platform-specific/workletsVersion.ts', /validate-worklets-version$/],
  ['react-native-svg/lib/module/lib/extract/extractTransform.js', /^\.\/transform(ToRn)?$/],
  ['expo-sqlite/build/SQLiteDevToolsClient.js', /^expo\/devtools$/],
];

/** @type {(importer: string, name: string, dev: boolean) => boolean} */
exports.isLeftOut = (importer, name, dev) =>
  [...UNUSED_FEATURES, ...(dev ? [] : NEVER_RUN_IN_RELEASE)].some(
    ([file, names]) => names.test(name) && importer.replaceAll('\\', '/').endsWith(`/node_modules/${file}`),
  );

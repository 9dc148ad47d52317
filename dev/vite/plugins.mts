import type {TransformOptions} from '@babel/core';
import type {Plugin} from 'vite';

async function babel(code: string, filename: string, options: TransformOptions) {
  const {transformAsync} = await import('@babel/core');
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    sourceMaps: true,
    ...options,
  });
  return result && {code: result.code ?? '', map: JSON.stringify(result.map)};
}

/** Reanimated learns from this Babel plugin which values an animation follows. Babel is slow, so few files meet it. */
export const worklets = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: [/^(?!.*\/node_modules\/).*\.tsx?$/, /\/node_modules\/(@gorhom\/bottom-sheet|react-native-drawer-layout)\//],
      code: /react-native-reanimated|react-native-worklets|['"]worklet['"]|Gesture\./,
    },
    handler: (code, id) =>
      babel(code, id, {
        presets: ['@babel/preset-typescript'],
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true, disableSourceMaps: true}]],
      }),
  },
});

/** These files import types without saying so, which only a compiler that drops unused imports accepts. */
export const expoDeclarations = (): Plugin => ({
  name: 'expo-declarations',
  enforce: 'pre',
  transform: {
    filter: {id: /\/expo-modules-core\/src\/ts-declarations\//},
    handler: (code, id) => babel(code, id, {presets: ['@babel/preset-typescript']}),
  },
});

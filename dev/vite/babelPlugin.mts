import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';

export const SOURCE_FILE = /^(?!.*\/node_modules\/).*\.tsx?$/;
export const KEYBOARD_CONTROLLER_FILE =
  /\/react-native-keyboard-controller\/.*\.js$/;
const NEEDS_BABEL =
  /react-native-(reanimated|gesture-handler|worklets)|['"]worklet['"]/;

/** Runs Babel, which is slow, only on files that hold worklets. */
export function createBabelPlugin(filePatterns: RegExp[]): Plugin {
  return {
    name: 'nabij:babel',
    transform: {
      filter: {id: filePatterns, code: NEEDS_BABEL},
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          babelrc: false,
          sourceMaps: true,
          parserOpts: {plugins: ['jsx']},
          plugins: [
            [
              'react-native-worklets/plugin',
              {omitNativeOnlyData: true, substituteWebPlatformChecks: true},
            ],
          ],
        });
        return {code: result?.code ?? code, map: result?.map};
      },
    },
  };
}

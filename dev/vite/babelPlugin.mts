import {type PluginObj, transformAsync, types} from '@babel/core';
import type {Plugin} from 'vite';

export const SOURCE_FILE = /^(?!.*\/node_modules\/).*\.tsx?$/;
export const KEYBOARD_CONTROLLER_FILE =
  /\/react-native-keyboard-controller\/.*\.js$/;
const NEEDS_BABEL =
  /react-native-(reanimated|gesture-handler|worklets)|['"]worklet['"]|\brequire\(/;

/** Vite serves ES modules, so each lazy `require('./Screen')` becomes a static namespace import. */
const hoistRequireCalls: PluginObj = {
  visitor: {
    CallExpression(call) {
      const [source] = call.node.arguments;
      if (
        !call.get('callee').isIdentifier({name: 'require'}) ||
        !types.isStringLiteral(source)
      ) {
        return;
      }
      const program = call.scope.getProgramParent();
      const namespace = program.generateUidIdentifier(source.value);
      if (program.path.isProgram()) {
        program.path.unshiftContainer(
          'body',
          types.importDeclaration(
            [types.importNamespaceSpecifier(namespace)],
            source,
          ),
        );
      }
      call.replaceWith(types.cloneNode(namespace));
    },
  },
};

/** Runs Babel, which is slow, only on files that hold worklets or `require` calls. */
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
            hoistRequireCalls,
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

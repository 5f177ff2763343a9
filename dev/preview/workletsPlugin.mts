import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const SOURCE_PATTERN = /\.[jt]sx?$/;
const WORKLET_PATTERN = /['"]worklet['"]|react-native-(reanimated|worklets|gesture-handler)/;

/** Runs the worklets Babel plugin, which Reanimated needs to find a worklet's dependencies. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: { include: SOURCE_PATTERN, exclude: /\.vite\// }, code: WORKLET_PATTERN },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}

// SWC is much faster than Babel, but does not compile worklets.
const babel = require('babel-jest').createTransformer();
const { createTransformer } = require('@swc/jest');

const createSwcTransformer = parser =>
  createTransformer({
    jsc: {
      target: 'es2022',
      parser,
      transform: {
        react: { runtime: 'automatic' },
        // As in React Native's preset, a field with only a type is not initialised.
        useDefineForClassFields: false,
      },
    },
    sourceMaps: true,
  });

const swcTypeScript = createSwcTransformer({ syntax: 'typescript', tsx: true });
const swcFlow = createSwcTransformer({
  syntax: 'flow',
  all: true,
  components: true,
  enums: true,
  jsx: true,
});

const FLOW_PACKAGE = /\/node_modules\/@?react-native\//;
const WORKLET_IMPORT = /^(import|\}).* from 'react-native-reanimated'/m;

function selectTransformer(source, filePath) {
  if (WORKLET_IMPORT.test(source)) {
    return babel;
  }
  return FLOW_PACKAGE.test(filePath) ? swcFlow : swcTypeScript;
}

module.exports = {
  getCacheKey: (...args) => selectTransformer(...args).getCacheKey(...args),
  process(source, filePath, options) {
    const transformer = selectTransformer(source, filePath);
    const { code, map } = transformer.process(source, filePath, options);
    // Jest writes each source map to a cache file of its own.
    return filePath.includes('/node_modules/') ? { code } : { code, map };
  },
};

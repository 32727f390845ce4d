// SWC is much faster than Babel, but compiles neither Flow nor worklets.
const babel = require('babel-jest').createTransformer();
const swc = require('@swc/jest').createTransformer({
  jsc: {
    target: 'es2022',
    parser: { syntax: 'typescript', tsx: true },
    transform: { react: { runtime: 'automatic' } },
  },
});

const FLOW_PACKAGE = /\/node_modules\/@?react-native\//;
const WORKLET_IMPORT = /^(import|\}).* from 'react-native-reanimated'/m;

const selectTransformer = (source, filePath) =>
  FLOW_PACKAGE.test(filePath) || WORKLET_IMPORT.test(source) ? babel : swc;

module.exports = {
  getCacheKey: (...args) => selectTransformer(...args).getCacheKey(...args),
  process: (...args) => selectTransformer(...args).process(...args),
};

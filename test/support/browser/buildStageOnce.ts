// Jest requires a global setup module to export its function as the default.
export { buildStage as default } from '../../../dev/rig/builtPages';

export { useAnchoredMenu } from './useAnchoredMenu';
export type { AnchoredMenuProps } from './useAnchoredMenu';
export { useClient } from './useClient';
export { useCopyText } from './useCopyText';
export { useDebouncedValue } from './useDebouncedValue';
export { useDevice } from './useDevice';
export { useDeviceViews } from './useDeviceViews';
export { useModules } from './useModules';

export { ChargeBanner } from './ChargeBanner';
export { CopyCodeButton } from './CopyCodeButton';
export { useFallbackConfirmation } from './useFallbackConfirmation';
export { useIsTextingUnavailable } from './useIsTextingUnavailable';

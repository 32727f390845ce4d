export { ActivePersonaHeader } from './ActivePersonaHeader';
export { ConnectionBanner } from './ConnectionBanner';
export { ContactsButton } from './ContactsButton';
export { HubHeader } from './HubHeader';
export { NoAddressState } from './NoAddressState';
export { NoNumberNotice } from './NoNumberNotice';
export { NoNumberState } from './NoNumberState';

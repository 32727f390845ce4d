export * from './drafts';
export * from './mailbox';
export * from './reader';

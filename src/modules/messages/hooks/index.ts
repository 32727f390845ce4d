export * from './conversations';
export * from './groups';
export * from './messages';
export * from './timeline';

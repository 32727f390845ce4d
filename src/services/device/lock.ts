export interface LockDevice {}

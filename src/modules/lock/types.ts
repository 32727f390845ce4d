export interface LockModule {}

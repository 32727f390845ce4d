export interface RecoveryModule {}

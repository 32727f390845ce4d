export interface CallsModule {}

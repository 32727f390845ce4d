export interface CreditModule {}

export interface BillingDevice {}

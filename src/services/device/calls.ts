export interface CallsDevice {}

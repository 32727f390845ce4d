export interface MediaDevice {}

export interface MediaViews {}

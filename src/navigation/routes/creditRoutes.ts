export type CreditParamList = {};

export const creditScreens = {};

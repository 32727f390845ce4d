export type CardParamList = {};

export const cardScreens = {};

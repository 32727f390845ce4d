export type MediaParamList = {};

export const mediaScreens = {};

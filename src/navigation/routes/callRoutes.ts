export type CallParamList = {};

export const callScreens = {};

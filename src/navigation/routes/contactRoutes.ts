export type ContactParamList = {};

export const contactScreens = {};

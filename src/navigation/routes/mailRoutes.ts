export type MailParamList = {};

export const mailScreens = {};

import { DialpadScreen } from '../../screens/calls/DialpadScreen';

export type CallParamList = { Dialpad: { input: string } | undefined };

export const callScreens = { Dialpad: DialpadScreen };

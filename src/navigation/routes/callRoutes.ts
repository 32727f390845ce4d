import { DialpadScreen } from '../../screens/calls/DialpadScreen';

export type CallParamList = { Dialpad: undefined };

export const callScreens = { Dialpad: DialpadScreen };

import { CreditHistoryScreen } from '../../screens/credit/CreditHistoryScreen';
import { CreditScreen } from '../../screens/credit/CreditScreen';
import { RatesScreen } from '../../screens/credit/RatesScreen';

export type CreditParamList = {
  CreditHistory: undefined;
  Rates: undefined;
  /** The Credit screen, pushed over a call or conversation. */
  TopUp: undefined;
};

export const creditScreens = {
  CreditHistory: CreditHistoryScreen,
  Rates: RatesScreen,
  TopUp: CreditScreen,
};

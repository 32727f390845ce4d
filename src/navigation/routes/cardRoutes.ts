import { CardLinkScreen } from '../../screens/cards/CardLinkScreen';

export type CardParamList = {
  CardLink: undefined;
};

export const cardScreens = {
  CardLink: CardLinkScreen,
};

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { MessageParamList } from './routes/messageRoutes';
import type { OnboardingParamList } from './routes/onboardingRoutes';
import type {
  PersonaCreationParamList,
  PersonaParamList,
} from './routes/personaRoutes';
import type { RecoveryParamList } from './routes/recoveryRoutes';
import type { SettingsParamList } from './routes/settingsRoutes';
import type { ContactParamList } from './routes/contactRoutes';
import type { MediaParamList } from './routes/mediaRoutes';
import type { MailParamList } from './routes/mailRoutes';
import type { CallParamList } from './routes/callRoutes';
import type { CardParamList } from './routes/cardRoutes';
import type { CreditParamList } from './routes/creditRoutes';

export type HomeTabParamList = {
  Personas: undefined;
  Credit: undefined;
  AppSettings: undefined;
};

export type HubTabParamList = {
  Messages: undefined;
  Calls: undefined;
  Email: undefined;
  PersonaSettings: undefined;
};

/** Screens that act as one persona. They read it with `useActivePersona`, never from params. */
export type PersonaStackParamList = {
  Hub: NavigatorScreenParams<HubTabParamList> | undefined;
} & PersonaParamList &
  MessageParamList &
  ContactParamList &
  MediaParamList &
  MailParamList &
  CallParamList &
  CardParamList;

export type RootStackParamList = {
  Home: NavigatorScreenParams<HomeTabParamList> | undefined;
  Persona: { personaId: string } & NavigatorScreenParams<PersonaStackParamList>;
} & PersonaCreationParamList &
  CreditParamList &
  RecoveryParamList &
  SettingsParamList;

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type HomeTabScreenProps<Name extends keyof HomeTabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<HomeTabParamList, Name>,
    RootScreenProps<'Home'>
  >;

export type PersonaScreenProps<Name extends keyof PersonaStackParamList> =
  CompositeScreenProps<
    NativeStackScreenProps<PersonaStackParamList, Name>,
    RootScreenProps<'Persona'>
  >;

export type PersonaNavigation = PersonaScreenProps<
  keyof PersonaStackParamList
>['navigation'];

export type HubTabScreenProps<Name extends keyof HubTabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<HubTabParamList, Name>,
    PersonaScreenProps<'Hub'>
  >;

export type OnboardingScreenProps<Name extends keyof OnboardingParamList> =
  NativeStackScreenProps<OnboardingParamList, Name>;

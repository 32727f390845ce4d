export { LogoMark } from './art/LogoMark';
export { WelcomeArt } from './art/WelcomeArt';
export { WelcomeCards } from './art/WelcomeCards';
export { Wordmark } from './art/Wordmark';
export { AccentGradient } from './art/AccentGradient';
export { Illustration } from './art/Illustration';
export type { IllustrationName } from './art/Illustration';

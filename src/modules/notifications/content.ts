import { notificationsStrings } from '../../constants/strings/notifications';
import type { LocalNotification } from '../../services/device/notifications';
import type { NotificationSettings, NotificationTarget } from './types';

const MAX_BODY_LENGTH = 200;

interface ContentSource {
  kind: NotificationTarget['kind'];
  personaName: string;
  senderName: string;
  text?: string;
}

type Content = Pick<LocalNotification, 'channelName' | 'title' | 'body'>;

// A wake-up has no screen mounted, and so no i18next instance.
const { locale } = new Intl.DateTimeFormat().resolvedOptions();
const strings =
  notificationsStrings[locale.split('-')[0] === 'fr' ? 'fr' : 'en'];

/** The only code that decides what a notification reveals. */
export function buildContent(
  { kind, personaName, senderName, text = '' }: ContentSource,
  { showsPersona, showsSender, showsText }: NotificationSettings,
): Content {
  const title = [showsSender && senderName, showsPersona && personaName]
    .filter(Boolean)
    .join(' · ');
  const body = showsText && [...text.trim()].slice(0, MAX_BODY_LENGTH).join('');
  return {
    channelName: strings.channels[kind],
    title: title || strings.defaultTitle,
    body: body || strings.defaultBodies[kind],
  };
}

export function buildExpiryContent(
  subject: 'persona' | 'address',
  personaName: string,
  settings: NotificationSettings,
): Content {
  const text = strings.expiry[subject];
  return buildContent(
    { kind: 'expiry', personaName, senderName: '', text },
    settings,
  );
}

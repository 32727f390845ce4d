/** Every planted string starts with this, so that one search finds any of them. */
export const MARKER_PREFIX = 'plantedmarker';

const MARKER_NAMES = [
  'personaName',
  'personaNote',
  'contactName',
  'blockedDomain',
  'cardLabel',
  'cardToken',
  'messageDraft',
  'mailDraft',
  'sentMessage',
  'editedMessage',
  'groupTitle',
  'groupMessage',
  'sentVideo',
  'sentVoiceNote',
  'sentSms',
  'sentMms',
  'linkedDocument',
  'sentSubject',
  'sentMailBody',
  'sentMailFile',
  'receivedMessage',
  'receivedVideo',
  'receivedSms',
  'receivedMms',
  'receivedMmsFile',
  'receivedSubject',
  'receivedMailBody',
  'receivedMailFile',
] as const;

export const MARKERS = Object.fromEntries(
  MARKER_NAMES.map(name => [name, MARKER_PREFIX + name.toLowerCase()]),
) as Record<(typeof MARKER_NAMES)[number], string>;

export const OUTSIDE_NUMBER = '+13055550143';
export const OUTSIDE_ADDRESS = `${MARKER_PREFIX}@outside.test`;
export const LOCATION = { latitude: 48.858370123, longitude: 2.294481987 };

/** All that a user typed or was sent, as far as it can be searched for. */
export const SECRETS = [
  MARKER_PREFIX,
  ...Object.values(MARKERS),
  OUTSIDE_NUMBER.slice(2),
  String(LOCATION.latitude),
];

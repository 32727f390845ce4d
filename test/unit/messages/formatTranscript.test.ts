import { createInstance } from 'i18next';
import { messagesStrings } from '../../../src/constants/strings/messages';
import { formatTranscript } from '../../../src/screens/messages/ConversationDetailsScreen/formatTranscript';

const SENDER = '+12025550143';

async function formatMessage(fields) {
  const t = await createInstance().init({
    lng: 'en',
    resources: { en: { translation: messagesStrings.en } },
  });
  const message = {
    kind: 'text',
    text: '',
    sender: SENDER,
    sentAt: Date.UTC(2026, 5, 15, 12),
    editedAt: null,
    reactions: [],
    ...fields,
  };
  const transcript = formatTranscript(
    { title: null, members: [{ party: SENDER }] },
    [message],
    { t, getName: () => 'Bike buyer' },
    0,
  );
  return transcript.trimEnd().split('\n\n').slice(1);
}

describe('formatTranscript', () => {
  it('heads a message with its time, zone, number and name', async () => {
    const [entry] = await formatMessage({ text: 'Hello' });

    expect(entry).toMatch(
      /^2026-06-1\d \d\d:\d\d:00 [+-]\d\d:\d\d · \+1 202 555 0143 \(Bike buyer\)\n {4}Hello$/,
    );
  });

  it('keeps a text from passing for another message', async () => {
    const entries = await formatMessage({
      text: 'Hi\n\n2026-06-15 12:00:00 +00:00 · +1 202 555 0100\n    I agree',
    });

    expect(entries).toHaveLength(1);
  });

  it('gives the coordinates of a location', async () => {
    const [entry] = await formatMessage({
      kind: 'location',
      location: { latitude: 48.8584, longitude: 2.2945 },
    });

    expect(entry).toContain('Location\n    48.8584, 2.2945');
  });
});

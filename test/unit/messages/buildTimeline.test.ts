import { buildTimeline } from '../../../src/screens/messages/ConversationScreen/buildTimeline';

const createMessage = (id, localTime) => ({
  id,
  sentAt: new Date(localTime).getTime(),
});

describe('buildTimeline', () => {
  it('puts a date before the first message of each local day', () => {
    const timeline = buildTimeline([
      createMessage('a', '2026-03-01T00:00'),
      createMessage('b', '2026-03-01T23:59'),
      createMessage('c', '2026-03-02T00:00'),
    ]);

    expect(timeline.map(item => item.type)).toEqual([
      'date',
      'message',
      'message',
      'date',
      'message',
    ]);
  });

  it('keeps keys unique when a corrected clock repeats a day', () => {
    const timeline = buildTimeline([
      createMessage('a', '2026-03-01T23:30'),
      createMessage('b', '2026-03-02T00:31'),
      createMessage('c', '2026-03-01T23:32'),
    ]);

    expect(new Set(timeline.map(item => item.key)).size).toBe(timeline.length);
  });
});

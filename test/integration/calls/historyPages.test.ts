import { setUpMessagingFixture } from '../../support/messagingFixture';

const fixture = setUpMessagingFixture();

test('pages list each call once, also calls that started at the same time', async () => {
  const { phone, persona, lineId } = await fixture.startCorrespondent();
  const startTimesById = { a: 3, b: 2, c: 2, d: 2, e: 1 };
  for (const [id, startedAt] of Object.entries(startTimesById)) {
    await phone.query(
      `insert into calls (id, persona_id, line_id, started_at, direction, type, state, end_reason, seconds, cost_cents, is_seen)
        values (?, ?, ?, ?, 'in', 'outside', 'ended', 'hungUp', 5, 0, 1)`,
      [id, persona.id, lineId, startedAt],
    );
  }
  const listPage = cursor =>
    phone.modules.calls.listCalls(persona.id, { cursor, size: 2 });

  const firstPage = await listPage(null);
  const secondPage = await listPage(firstPage[1]);
  const lastPage = await listPage(secondPage[1]);

  expect(
    [firstPage, secondPage, lastPage].map(page => page.map(({ id }) => id)),
  ).toEqual([['a', 'd'], ['c', 'b'], ['e']]);
});

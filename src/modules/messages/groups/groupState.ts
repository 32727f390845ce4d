import { z } from 'zod';
import { DAY_MS, SECOND_MS } from '../../../../common/clock';
import { MAX_GROUP_MEMBERS } from '../../../../common/limits';
import { e164Schema, idSchema } from '../../../../common/wire/primitives';
import type { Peer } from '../../sessions/types';

export const MAX_GROUP_TITLE_LENGTH = 50;

/** Current and former members. It keeps a state within one envelope. */
const MAX_MEMBER_ENTRIES = 400;

export const titleSchema = z
  .string()
  .min(1)
  .max(MAX_GROUP_TITLE_LENGTH)
  .nullable();
export const timerSchema = z
  .int()
  .min(SECOND_MS)
  .max(365 * DAY_MS)
  .nullable();

/** A last-writer-wins register, ordered by the server's sequence. */
interface Register<Value> {
  value: Value;
  sequence: number;
}

const createRegisterSchema = <Value>(
  value: z.ZodType<Value>,
): z.ZodType<Register<Value>> => z.object({ value, sequence: z.int().min(0) });

export const groupStateSchema = z.object({
  version: z.literal(1),
  title: createRegisterSchema(titleSchema),
  timerMs: createRegisterSchema(timerSchema),
  /** Numbers by line id. A former member's is null, so new members never learn it. */
  members: z
    .record(idSchema, createRegisterSchema(e164Schema.nullable()))
    .refine(members => Object.keys(members).length <= MAX_MEMBER_ENTRIES),
});

export type GroupState = z.infer<typeof groupStateSchema>;

export const EMPTY_GROUP_STATE: GroupState = {
  version: 1,
  title: { value: null, sequence: 0 },
  timerMs: { value: null, sequence: 0 },
  members: {},
};

function mergeRegisters<Value>(
  first: Register<Value>,
  second: Register<Value> = first,
): Register<Value> {
  const isFirstLater =
    first.sequence === second.sequence
      ? String(first.value ?? '') >= String(second.value ?? '')
      : first.sequence > second.sequence;
  const { value, sequence } = isFirstLater ? first : second;
  return { value, sequence };
}

/** Commutative, associative and idempotent. Equal results have equal JSON. */
export function mergeGroupStates(
  first: GroupState,
  second: Partial<GroupState>,
): GroupState {
  const members = Object.entries({ ...first.members, ...second.members })
    .map(([lineId, register]) => ({
      lineId,
      register: mergeRegisters(register, first.members[lineId]),
    }))
    .sort(
      (left, right) =>
        Number(left.register.value === null) -
          Number(right.register.value === null) ||
        right.register.sequence - left.register.sequence ||
        (left.lineId < right.lineId ? -1 : 1),
    )
    .slice(0, MAX_MEMBER_ENTRIES);
  return {
    version: 1,
    title: mergeRegisters(first.title, second.title),
    timerMs: mergeRegisters(first.timerMs, second.timerMs),
    members: Object.fromEntries(
      members.map(({ lineId, register }) => [lineId, register]),
    ),
  };
}

/** Whether `state` already holds every change in `other`. */
export const includesGroupState = (
  state: GroupState,
  other: GroupState,
): boolean =>
  JSON.stringify(mergeGroupStates(state, other)) ===
  JSON.stringify(mergeGroupStates(state, {}));

export const toMemberRegisters = (
  peers: Peer[],
  sequence: number,
): GroupState['members'] =>
  Object.fromEntries(
    peers.map(({ lineId, e164 }) => [lineId, { value: e164, sequence }]),
  );

/** Earliest addition first. */
const listAddedPeers = ({ members }: GroupState): Peer[] =>
  Object.entries(members)
    .sort(
      ([leftId, left], [rightId, right]) =>
        left.sequence - right.sequence || (leftId < rightId ? -1 : 1),
    )
    .flatMap(([lineId, { value }]) => (value ? [{ lineId, e164: value }] : []));

/** Concurrent additions can exceed the limit. The earliest stand. */
export const listGroupMembers = (state: GroupState): Peer[] =>
  listAddedPeers(state).slice(0, MAX_GROUP_MEMBERS);

export const listExcessMembers = (state: GroupState): Peer[] =>
  listAddedPeers(state).slice(MAX_GROUP_MEMBERS);

/** Keeps an addition beyond the limit from taking effect, unannounced, when a member leaves. */
export const removeExcessMembers = (
  state: GroupState,
  sequence: number,
): GroupState =>
  mergeGroupStates(state, {
    members: Object.fromEntries(
      listExcessMembers(state).map(({ lineId }) => [
        lineId,
        { value: null, sequence },
      ]),
    ),
  });

export const isGroupMember = (state: GroupState, lineId: string): boolean =>
  listGroupMembers(state).some(member => member.lineId === lineId);

export const wasRemovedBefore = (
  state: GroupState,
  lineId: string,
  sequence: number,
): boolean =>
  lineId in state.members &&
  !isGroupMember(state, lineId) &&
  state.members[lineId].sequence < sequence;

/** Whether `later` adds a line again that is a former member in `earlier`. */
export const isReadmitted = (
  earlier: GroupState,
  later: GroupState,
  lineId: string,
): boolean =>
  isGroupMember(later, lineId) &&
  wasRemovedBefore(earlier, lineId, later.members[lineId].sequence);

export const getLatestSequence = ({
  title,
  timerMs,
  members,
}: GroupState): number =>
  Math.max(
    ...[title, timerMs, ...Object.values(members)].map(
      register => register.sequence,
    ),
  );

/** A former member learns of its removal, and of nothing since. One added beyond the limit needs the whole state to see that. */
export function getVisibleState(state: GroupState, reader?: Peer): GroupState {
  return !reader || state.members[reader.lineId]?.value
    ? state
    : {
        ...EMPTY_GROUP_STATE,
        members: { [reader.lineId]: state.members[reader.lineId] },
      };
}

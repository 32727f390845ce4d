const RELAY_CANDIDATE =
  /^a=candidate:\S+ (\d) (udp|tcp) (\d+) (\d+(?:\.\d+){3}|[\da-f]*:[\da-f:.]+) (\d+) typ relay(?: |$)/i;

/** The highest priority of a relay candidate under RFC 8445, section 5.1.2. */
const MAX_RELAY_PRIORITY = 2 ** 24 - 1;

/** SRTP does not encrypt header extensions, so this one would show the relay who speaks when. */
const AUDIO_LEVEL_EXTENSION = /^a=extmap:.*audio-level/;

const splitLines = (sdp: string): string[] =>
  sdp.split(/[\r\n]+/).filter(Boolean);

export const hasRelayCandidate = (sdp: string): boolean =>
  splitLines(sdp).some(line => RELAY_CANDIDATE.test(line));

/**
 * A candidate's related address is the phone's own, and its foundation,
 * priority and extensions derive from the phone's network interfaces.
 */
function rewriteCandidates(lines: string[]): string[] {
  return lines
    .map(line => RELAY_CANDIDATE.exec(line))
    .filter(match => match !== null)
    .sort((first, second) => Number(second[3]) - Number(first[3]))
    .map(
      ([, component, transport, , address, port], rank) =>
        `a=candidate:${rank + 1} ${component} ${transport} ${MAX_RELAY_PRIORITY - 256 * rank} ${address} ${port} typ relay raddr 0.0.0.0 rport 0`,
    );
}

const rewriteLine = (line: string): string =>
  line
    .replace(/IN IP[46] \S+/, 'IN IP4 0.0.0.0')
    .replace(/^(m=audio |a=rtcp:)\d+/, (_, prefix) => `${prefix}9`)
    // At a variable bit rate, the sizes of Opus packets reveal speech.
    .replace(/useinbandfec=1$/, '$&;cbr=1');

/** Leaves the relay's as the only address in an SDP of one audio section. */
export function sanitiseSdp(sdp: string): string {
  const lines = splitLines(sdp);
  const otherLines = lines.filter(
    line => !/^a=candidate/i.test(line) && !AUDIO_LEVEL_EXTENSION.test(line),
  );
  return [...otherLines.map(rewriteLine), ...rewriteCandidates(lines), ''].join(
    '\r\n',
  );
}

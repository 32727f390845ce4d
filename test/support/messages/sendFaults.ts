/** Routes the phone's encrypted sends through `intercept(outgoing, send)`. Returns a function that undoes it. */
export function interceptSends({ modules: { sessions } }, intercept) {
  const send = sessions.sendContent;
  sessions.sendContent = outgoing => intercept(outgoing, send);
  return () => {
    sessions.sendContent = send;
  };
}

/** Runs `action` once, after the message has its sequence and before its envelopes leave. */
export function runBeforeNextSend(phone, action) {
  const restore = interceptSends(phone, async (outgoing, send) => {
    restore();
    await action();
    return send(outgoing);
  });
}

/** Answers RECIPIENT_QUEUE_FULL for `lineId`, and sends to the other peers. */
export function refuseSendsTo(phone, { lineId }) {
  return interceptSends(phone, async (outgoing, send) => {
    const peers = outgoing.peers.filter(peer => peer.lineId !== lineId);
    const results = await send({ ...outgoing, peers });
    return outgoing.peers.map(
      peer => results[peers.indexOf(peer)] ?? 'RECIPIENT_QUEUE_FULL',
    );
  });
}

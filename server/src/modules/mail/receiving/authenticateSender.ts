import { authenticate, dkimVerify } from 'mailauth';
import type { AuthenticateResult, DNSResolver } from 'mailauth';
import { SECOND_MS } from '../../../../../common/clock';
import type { MailSummary } from '../../../../../common/wire/mailContent';
import type { Internet } from '../../../services/internet';
import type { SmtpTransaction } from '../../../services/smtp/listener';
import { getAddressDomain } from '../../../services/smtp/relayClient';
import { SmtpRefusal } from '../../../services/smtp/replies';
import { toTimeSlicedInput } from '../../../services/timeSlicing';
import { createDkimKeyResolver } from './dkimKeys';
import { getHeaderBlock } from './headerBlock';

const MAX_DKIM_SIGNATURES = 5;
/** The minimum that RFC 7208 recommends. */
const SPF_TIMEOUT_MS = 20 * SECOND_MS;

type Authentication = MailSummary['authentication'];

interface ReceivedMessage {
  raw: Buffer;
  /** The From address that the reader will show. */
  fromAddress: string;
  transaction: SmtpTransaction;
}

interface Dependencies {
  internet: Internet;
  mailDomain: string;
}

/** Whether the one author's exact domain signed the whole message, which satisfies any DMARC policy. */
async function isSignedByAuthor(
  { raw, fromAddress }: ReceivedMessage,
  resolver: DNSResolver,
): Promise<boolean> {
  const fromDomain = getAddressDomain(fromAddress);
  if (!fromDomain || !getHeaderBlock(raw).includes(`d=${fromDomain}`)) {
    return false;
  }
  const dkim = await dkimVerify(toTimeSlicedInput(raw), {
    resolver,
    maxSignatures: MAX_DKIM_SIGNATURES,
  });
  return (
    dkim.fromFields === 1 &&
    dkim.fromSyntax === 'valid' &&
    dkim.headerFrom.length === 1 &&
    dkim.headerFrom[0] === fromAddress &&
    dkim.results.some(
      ({ signingDomain, status }) =>
        signingDomain === fromDomain &&
        status.result === 'pass' &&
        !status.underSized,
    )
  );
}

function classifyWithoutDmarc(
  { dkim, spf }: AuthenticateResult,
  fromDomain: string,
): Authentication {
  const spfResult = spf && spf.domain === fromDomain && spf.status.result;
  const hasAlignedSignature = dkim.results.some(
    ({ status }) =>
      status.result === 'pass' && status.aligned && !status.underSized,
  );
  if (hasAlignedSignature || spfResult === 'pass') {
    return 'verified';
  }
  return spfResult === 'fail' ? 'forged' : 'unverified';
}

async function applyDmarc(
  { raw, fromAddress, transaction }: ReceivedMessage,
  { internet, mailDomain }: Dependencies,
): Promise<Authentication> {
  const headerBlock = getHeaderBlock(raw);
  // Only a signature covers the body.
  const isSigned = /dkim-signature/i.test(headerBlock.toString('latin1'));
  const input = toTimeSlicedInput(isSigned ? raw : headerBlock);
  const result = await authenticate(input, {
    ip: transaction.remoteAddress,
    helo: transaction.heloName,
    sender: transaction.sender,
    mta: mailDomain,
    resolver: internet.resolveDns,
    maxSignatures: MAX_DKIM_SIGNATURES,
    maxElapsedTime: SPF_TIMEOUT_MS,
    disableArc: true,
    disableBimi: true,
  });
  const { dkim, dmarc, dmarcSkipReason } = result;
  if (!dmarc) {
    // Several authors are a way to show one domain while another is checked.
    return dmarcSkipReason?.startsWith('multiple') ? 'forged' : 'unverified';
  }
  const dmarcResult = dmarc.status.result;
  if (dmarcResult === 'temperror') {
    throw new SmtpRefusal('dnsFailure');
  }
  if (dmarcResult === 'fail') {
    if (dmarc.policy !== 'reject') {
      return 'forged';
    }
    const hasDnsFailure = [result.spf, ...dkim.results].some(
      check => check && check.status.result === 'temperror',
    );
    throw new SmtpRefusal(hasDnsFailure ? 'dnsFailure' : 'dmarcRejected');
  }
  const fromDomain = getAddressDomain(fromAddress);
  if (fromDomain !== getAddressDomain(dkim.headerFrom[0] ?? '')) {
    return 'unverified';
  }
  if (dmarcResult === 'pass') {
    return 'verified';
  }
  const authentication = classifyWithoutDmarc(result, fromDomain);
  // This server signs everything that it sends, whatever its DNS records say.
  return fromDomain === mailDomain && authentication === 'unverified'
    ? 'forged'
    : authentication;
}

/** Checks SPF, DKIM and DMARC. Throws `SmtpRefusal` under a reject policy, or if the policy is unreadable. */
export function createSenderAuthenticator(
  dependencies: Dependencies,
): (message: ReceivedMessage) => Promise<Authentication> {
  const resolveDkimKey = createDkimKeyResolver(
    dependencies.internet.resolveDns,
  );
  return async message =>
    (await isSignedByAuthor(message, resolveDkimKey))
      ? 'verified'
      : applyDmarc(message, dependencies);
}

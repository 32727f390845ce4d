import { execFile } from 'node:child_process';
import { chmod, mkdir, mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const SERVICES = [
  'cleanup unix n - n - 0 cleanup',
  'qmgr unix n - n 300 1 qmgr',
  'tlsmgr unix - - n 1000? 1 tlsmgr',
  'rewrite unix - - n - - trivial-rewrite',
  'bounce unix - - n - 0 bounce',
  'defer unix - - n - 0 bounce',
  'trace unix - - n - 0 bounce',
  'proxymap unix - - n - - proxymap',
  'smtp unix - - n - - smtp',
  'error unix - - n - - error',
  'retry unix - - n - - error',
  'discard unix - - n - - discard',
  'virtual unix - n n - - virtual',
  'anvil unix - - n - 1 anvil',
  'scache unix - - n - 1 scache',
  'postlog unix-dgram n - n - 1 postlogd',
];

/** Postfix starts only as root. */
function runAsRoot(...command: string[]) {
  const [file, ...args] =
    process.getuid?.() === 0 ? command : ['sudo', '-n', ...command];
  return promisify(execFile)(file, args);
}

/** A private instance on loopback. It asks no DNS, and discards whatever `extraSettings` does not route. */
export async function startPostfix(
  port: number,
  extraSettings: Record<string, string>,
) {
  const directory = await mkdtemp(join(tmpdir(), 'selvary-postfix-'));
  const settings = {
    compatibility_level: '3.6',
    queue_directory: join(directory, 'queue'),
    data_directory: join(directory, 'data'),
    maillog_file: join(directory, 'mail.log'),
    maillog_file_prefixes: directory,
    myhostname: 'postfix.outside.test',
    mydestination: '',
    mynetworks: '127.0.0.1',
    inet_interfaces: '127.0.0.1',
    inet_protocols: 'ipv4',
    alias_maps: '',
    default_transport: 'discard',
    smtp_dns_support_level: 'disabled',
    smtp_tls_security_level: 'may',
    smtpd_peername_lookup: 'no',
    ...extraSettings,
  };
  const writeLines = (name: string, lines: string[]) =>
    writeFile(join(directory, name), `${lines.join('\n')}\n`);

  await chmod(directory, 0o755);
  await mkdir(settings.queue_directory);
  await writeLines(
    'main.cf',
    Object.entries(settings).map(entry => entry.join(' = ')),
  );
  await writeLines('master.cf', [
    `127.0.0.1:${port} inet n - n - - smtpd`,
    ...SERVICES,
  ]);
  await runAsRoot('/usr/sbin/postfix', '-c', directory, 'start');
  const { stdout: masterId } = await runAsRoot(
    'cat',
    join(settings.queue_directory, 'pid/master.pid'),
  );
  return {
    processId: Number(masterId),
    async close() {
      await runAsRoot('/usr/sbin/postfix', '-c', directory, 'stop');
      await runAsRoot('rm', '-r', directory);
    },
  };
}

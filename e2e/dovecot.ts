import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  chmodSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';

import { expect } from '@playwright/test';

async function freePort() {
  const probe = createServer();
  await once(probe.listen(0, '127.0.0.1'), 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** For Dovecot 2.3. It will not serve mail as root, and cannot change user otherwise. */
function configuration(dir: string, port: number, tlsPort: number) {
  const { uid, username } = userInfo();
  const group = execFileSync('id', ['-gn'], { encoding: 'utf8' }).trim();
  const asMyself = `default_internal_user = ${username}\ndefault_login_user = ${username}\ndefault_internal_group = ${group}`;
  const mailUser =
    uid === 0 ? 'uid=nobody gid=nogroup' : `uid=${username} gid=${group}`;
  return `
    ${uid === 0 ? '' : asMyself}
    base_dir = ${dir}/run
    state_dir = ${dir}/run
    log_path = ${dir}/log
    protocols = imap
    listen = 127.0.0.1
    ssl = required
    ssl_cert = <${dir}/cert.pem
    ssl_key = <${dir}/key.pem
    auth_mechanisms = plain xoauth2 oauthbearer
    auth_failure_delay = 0
    first_valid_uid = 1
    mail_location = maildir:${dir}/mail:INDEX=MEMORY
    passdb {
      driver = oauth2
      mechanisms = xoauth2 oauthbearer
      args = ${dir}/oauth.conf
    }
    passdb {
      driver = passwd-file
      mechanisms = plain
      args = ${dir}/users
    }
    userdb {
      driver = static
      args = ${mailUser} home=${dir}/mail
    }
    service anvil {
      chroot =
      unix_listener anvil-auth-penalty {
        mode = 0
      }
    }
    service imap-login {
      chroot =
      inet_listener imap {
        port = ${port}
      }
      inet_listener imaps {
        port = ${tlsPort}
      }
    }
  `;
}

/** A real IMAP server with one mailbox, opened by a password or by the OAuth mock's token. */
export async function startDovecot(account: {
  address: string;
  password: string;
  oauthUrl: string;
}) {
  const dir = mkdtempSync(path.join(tmpdir(), 'dovecot-'));
  const [port, tlsPort] = await Promise.all([freePort(), freePort()]);
  chmodSync(dir, 0o755);
  for (const folder of ['mail', 'mail/new', 'mail/cur', 'mail/tmp']) {
    mkdirSync(`${dir}/${folder}`);
    chmodSync(`${dir}/${folder}`, 0o777);
  }
  writeFileSync(
    `${dir}/users`,
    `${account.address}:{PLAIN}${account.password}\n`,
  );
  writeFileSync(
    `${dir}/oauth.conf`,
    `introspection_mode = post\nintrospection_url = ${account.oauthUrl}/introspect\nusername_attribute = email\nactive_attribute = active\nactive_value = true\n`,
  );
  execFileSync(
    'openssl',
    `req -x509 -newkey rsa:2048 -nodes -days 1 -keyout key.pem -out cert.pem
     -subj /CN=test -addext subjectAltName=IP:127.0.0.1`.split(/\s+/),
    { cwd: dir, stdio: 'ignore' },
  );
  writeFileSync(`${dir}/dovecot.conf`, configuration(dir, port, tlsPort));
  writeFileSync(`${dir}/log`, '');

  const child = spawn('dovecot', ['-F', '-c', `${dir}/dovecot.conf`], {
    env: { PATH: `${process.env.PATH}:/usr/sbin` },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await once(child, 'spawn');
  const exited = once(child, 'exit');
  await expect
    .poll(() => readFileSync(`${dir}/log`, 'utf8'))
    .toContain('starting up');

  return {
    tlsUrl: `imaps://127.0.0.1:${tlsPort}`,
    startTlsUrl: `imap://127.0.0.1:${port}`,
    /** It signed this itself, so only a client that is given it trusts it. */
    certificateFile: `${dir}/cert.pem`,
    log: () => readFileSync(`${dir}/log`, 'utf8'),
    deliver(mail: Buffer) {
      writeFileSync(`${dir}/mail/new/${Date.now()}.${randomUUID()}`, mail);
    },
    /** A Maildir file's name ends in its flags, of which S is "seen". */
    files: () =>
      ['new', 'cur'].flatMap(folder => readdirSync(`${dir}/mail/${folder}`)),
    async stop() {
      child.kill();
      await exited;
      rmSync(dir, { recursive: true, force: true });
    },
  };
}

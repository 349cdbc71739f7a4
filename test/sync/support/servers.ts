import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
const LISTENING_URL = /http:\/\/127\.0\.0\.1:\d+(?=\s)/;

type Environment = Record<string, string>;

export interface Server {
  url: string;
  stop(): Promise<void>;
}

export interface DevServer extends Server {
  readMailedCode(email: string): string;
}

/** Resolves when the process prints the URL on which it listens. */
async function startServer(command: string, args: string[], env: Environment): Promise<Server> {
  const child = spawn(path.join(ROOT_DIRECTORY, command), args, {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    env: { ...process.env, ...env },
  });
  const closed = once(child, 'close');

  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    function readOutput(chunk: Buffer): void {
      output += chunk;
      const match = LISTENING_URL.exec(output);
      if (match) {
        resolve(match[0]);
      }
    }
    child.stdout.on('data', readOutput);
    child.stderr.on('data', readOutput);
    closed.then(() => reject(new Error(`${command} exited at startup:\n${output}`)), reject);
  });

  return {
    url,
    async stop() {
      child.kill('SIGTERM');
      await closed;
    },
  };
}

/** Without `databaseUrl`, the server uses a temporary database and drops it when it stops. */
export async function startDevServer(databaseUrl?: string): Promise<DevServer> {
  const mailDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'milkslate-mail-'));
  const args = ['--host', '127.0.0.1', '--port', '0', '--mail-directory', mailDirectory];
  const server = databaseUrl
    ? await startServer('dev/start-server.sh', args, { DATABASE_URL: databaseUrl })
    : await startServer('dev/start-server.sh', [...args, '--temporary-database'], {});

  return {
    url: server.url,
    readMailedCode(email) {
      const mail = fs.readFileSync(path.join(mailDirectory, `${email}.txt`), 'utf8');
      return String(/\b\d{6}\b/.exec(mail));
    },
    async stop() {
      await server.stop();
      fs.rmSync(mailDirectory, { recursive: true });
    },
  };
}

/** Starts the production entry on `address`, given as `host:port`. It cannot send mail. */
export function startGunicorn(address: string, env: Environment): Promise<Server> {
  return startServer('server/.venv/bin/gunicorn', ['--bind', address, '--workers', '1'], {
    SMTP_HOST: '127.0.0.1',
    SMTP_USERNAME: 'unused',
    SMTP_PASSWORD: 'unused',
    MAIL_SENDER: 'unused@example.com',
    ...env,
  });
}

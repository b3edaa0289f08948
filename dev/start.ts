/** `npm run dev`: prepares the database, then runs the API, the worker, Metro and the preview. */
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

import { EXPO_ENVIRONMENT } from './expo';
import { PYTHON, SERVER_DIRECTORY } from './paths';
import { getApiArguments, getFlaskArguments, getWorkerArguments } from './serverCommands';

function exitWithMessage(message: string): never {
  console.error(`Error: ${message}`);
  process.exit(1);
}

/** Returns the port that `variable` names, and exits if it is in use. */
async function getConfiguredPort(variable: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variable] ?? defaultPort);
  try {
    const server = createServer().listen(port);
    await once(server, 'listening');
    await once(server.close(), 'close');
  } catch {
    exitWithMessage(`Port ${port} is not available. Free it, or set ${variable}.`);
  }
  return port;
}

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((item) => item?.family === 'IPv4' && !item.internal)?.address ?? 'localhost'
  );
}

function prepareDatabase(): void {
  if (!existsSync(PYTHON)) {
    exitWithMessage("The server's packages are missing. Run: poetry -C server install");
  }
  const { status } = spawnSync(PYTHON, getFlaskArguments('dev', 'prepare'), {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(1);
}

function createServerCommand(name: string, args: string[]) {
  return { name, command: `"${PYTHON}" ${args.join(' ')}`, cwd: SERVER_DIRECTORY };
}

function createExpoCommand(name: string, args: string, apiUrl: string) {
  const env = { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl };
  return { name, command: `expo start ${args}`, env };
}

async function main(): Promise<void> {
  const apiPort = await getConfiguredPort('API_PORT', 8000);
  const metroPort = await getConfiguredPort('METRO_PORT', 8081);
  const previewPort = await getConfiguredPort('PREVIEW_PORT', 8082);
  prepareDatabase();

  const localApiUrl = `http://localhost:${apiPort}`;
  const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${getLanAddress()}:${apiPort}`;
  console.log(`Sign-in codes appear below, in the lines marked [api].

Browser preview  http://localhost:${previewPort}
Metro for phones http://${getLanAddress()}:${metroPort}
API              ${localApiUrl} (phones use ${phoneApiUrl})

Ctrl-C stops everything.
`);

  const { result } = concurrently(
    [
      createServerCommand('api', [...getApiArguments(`0.0.0.0:${apiPort}`), '--reload']),
      createServerCommand('worker', getWorkerArguments('celerybeat-schedule')),
      createExpoCommand('phone', `--dev-client --port ${metroPort}`, phoneApiUrl),
      createExpoCommand('preview', `dev/preview --port ${previewPort}`, localApiUrl),
    ],
    { prefixColors: ['auto'], killOthersOn: ['failure', 'success'] },
  );
  await result.catch(() => (process.exitCode = 1));
}

void main();

/** Arguments for the server's Python interpreter, shared by `npm run dev` and the browser tests. */

export function getFlaskArguments(...command: string[]): string[] {
  return ['-m', 'flask', '--app', 'dev.app', ...command];
}

export function getApiArguments(address: string): string[] {
  const options = ['--worker-class', 'gevent', '--graceful-timeout', '1', '--no-control-socket'];
  return ['-m', 'gunicorn', ...options, '--bind', address, 'dev.app:app'];
}

export function getWorkerArguments(scheduleFile: string): string[] {
  const options = ['--pool', 'threads', '--concurrency', '2', '--beat', '--schedule', scheduleFile];
  return ['-m', 'celery', '--quiet', '--app', 'dev.app:celery', 'worker', ...options];
}

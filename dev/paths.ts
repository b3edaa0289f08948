import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
/** The interpreter of the in-project virtual environment that Poetry creates. */
export const PYTHON = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');

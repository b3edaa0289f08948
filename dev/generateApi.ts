/** Writes the OpenAPI file and the app's API types. With --check, fails if either is stale. */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';

import { PYTHON, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';
import { getFlaskArguments } from './serverCommands';

async function generateFiles(): Promise<Record<string, string>> {
  const document = execFileSync(PYTHON, getFlaskArguments('openapi', 'print'), {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  const types = await openapiTS(document, { defaultNonNullable: false });
  return {
    'server/openapi.json': document,
    'src/api/schema.d.ts': COMMENT_HEADER + astToString(types),
  };
}

async function main(): Promise<void> {
  for (const [file, content] of Object.entries(await generateFiles())) {
    const filePath = path.join(ROOT_DIRECTORY, file);
    if (!process.argv.includes('--check')) {
      writeFileSync(filePath, content);
    } else if (readFileSync(filePath, 'utf8') !== content) {
      console.error(`${file} is stale. Run: npm run generate:api`);
      process.exitCode = 1;
    }
  }
}

void main();

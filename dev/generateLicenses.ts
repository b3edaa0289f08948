/** Writes the About screen's licence list from the installed `dependencies` of package.json. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';
import { ROOT_DIRECTORY } from './paths';

const OUTPUT_FILE = path.join(ROOT_DIRECTORY, 'src/features/about/licenses.json');
const LICENSE_FILE_NAME = /^licen[cs]e/i;

/** Joins hard-wrapped lines, so that a paragraph wraps at the width of the screen. */
function splitParagraphs(text: string): string[] {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
}

function readPackage(name: string): { name: string; license: string; paragraphs: string[] } {
  const directory = path.join(ROOT_DIRECTORY, 'node_modules', name);
  const readFile = (fileName: string): string =>
    readFileSync(path.join(directory, fileName), 'utf8');
  const { license } = JSON.parse(readFile('package.json'));
  if (typeof license !== 'string') throw new Error(`The package ${name} declares no license.`);

  const fileNames = readdirSync(directory).filter((fileName) => LICENSE_FILE_NAME.test(fileName));
  return { name, license, paragraphs: fileNames.sort().map(readFile).flatMap(splitParagraphs) };
}

// Most licences differ only in their copyright line, so each paragraph is stored once.
const installedPackages = Object.keys(dependencies).map(readPackage);
const paragraphs = [...new Set(installedPackages.flatMap((entry) => entry.paragraphs))];
const packages = installedPackages.map(({ paragraphs: packageParagraphs, ...entry }) => ({
  ...entry,
  paragraphIndexes: packageParagraphs.map((paragraph) => paragraphs.indexOf(paragraph)),
}));
writeFileSync(OUTPUT_FILE, `${JSON.stringify({ packages, paragraphs }, null, 2)}\n`);

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { RANGE_SECTIONS, SUGGESTION_SECTIONS } from './bookSections';
import { TOPIC_SECTIONS } from './exercises';
import { splitSections } from './markdown';

const CHAPTER_DIRECTORY = join(__dirname, '../../server/seed/chapters');

function readSlugs(chapterId) {
  const fileName = readdirSync(CHAPTER_DIRECTORY).find(
    (name) => name.slice(3) === `${chapterId}.md`,
  );
  return splitSections(readFileSync(join(CHAPTER_DIRECTORY, fileName), 'utf8')).map(
    ({ slug }) => slug,
  );
}

test.each([RANGE_SECTIONS, SUGGESTION_SECTIONS, TOPIC_SECTIONS].flatMap(Object.entries))(
  'the section that %s links to is in the seeded book',
  (_, { chapterId, section }) => {
    expect(readSlugs(chapterId)).toContain(section);
  },
);

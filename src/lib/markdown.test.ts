import { splitSections } from './markdown';

test('each ## heading starts a section with its slug and title', () => {
  const sections = splitSections('Opening\n\n## Gluten {#gluten}\n\nText');

  expect(sections.map(({ slug, title }) => [slug, title])).toEqual([
    ['introduction', null],
    ['gluten', 'Gluten'],
  ]);
});

test('a missing or repeated slug is replaced by the section index', () => {
  const sections = splitSections('## A {#a}\n## B\n## C {#a}');

  expect(sections.map(({ slug }) => slug)).toEqual(['a', 'section-2', 'section-3']);
});

test('a list with blank lines between its items is one block', () => {
  const [section] = splitSections('1. one\n\n2. two');

  expect(section.blocks).toEqual([
    { key: 'introduction/0', source: '1. one\n\n2. two', text: 'one two' },
  ]);
});

test('the text of a block has no markup', () => {
  const [section] = splitSections('> **Cold** [water](/learn/yeast) ![chart](/images/a)');

  expect(section.blocks[0].text).toBe('Cold water chart');
});

import {
  FLOUR_CHAPTER,
  IMAGE_BYTE_COUNT,
  summarizeChapter,
  YEAST_CHAPTER,
} from '@test/fixtures/chapters';

export function addBookRoutes(on, chapters = [FLOUR_CHAPTER, YEAST_CHAPTER]) {
  on('GET /chapters', () => chapters.map(summarizeChapter));
  chapters.forEach((chapter) => on(`GET /chapters/${chapter.id}`, () => chapter));
  on('GET /images/:id', () => new ArrayBuffer(IMAGE_BYTE_COUNT));
}

// A Myanmar character takes 3 bytes, and a file name holds at most 255.
const MAX_STEM_LENGTH = 60;
const FALLBACK_STEM = 'Mont-Saya';

/** Keeps the Latin letters, digits and Myanmar characters of `title`. */
export function createFileName(title: string, extension: string): string {
  const words = title.match(/[A-Za-z0-9\u1000-\u109F]+/g) ?? [FALLBACK_STEM];
  return `${words.join('-').slice(0, MAX_STEM_LENGTH)}.${extension}`;
}

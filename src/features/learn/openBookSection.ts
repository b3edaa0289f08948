import { router } from 'expo-router';

/** Without `section`, the reader opens the chapter at its saved position. */
export function openBookSection(chapterId: string, section: string | null): void {
  router.push(`/learn/${chapterId}${section ? `?section=${section}` : ''}`);
}

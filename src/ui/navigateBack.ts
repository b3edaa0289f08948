import { router } from 'expo-router';

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

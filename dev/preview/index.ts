import './coveredScreens.css';

import { loadAsync as loadFontsAsync } from 'expo-font';

import { registerApp } from '@/registerApp';
import { FONT_ASSETS } from '@/ui/fonts';

import { createPreviewServices } from './createPreviewServices';

/** A phone lays out nothing before its fonts have loaded; in a browser, `useFonts` does not wait. */
async function startPreview(): Promise<void> {
  await loadFontsAsync(FONT_ASSETS);
  registerApp(createPreviewServices());
}

// react-native-web throws and catches an error as it loads. With a debugger attached, as in the
// benchmarks, Chromium parses the whole bundle again if the bundle's top level is on that stack.
queueMicrotask(startPreview);

import './coveredScreens.css';

import { registerApp } from '@/registerApp';

import { createPreviewServices } from './createPreviewServices';

// react-native-web throws and catches an error as it loads. With a debugger attached, as in the
// benchmarks, Chromium parses the whole bundle again if the bundle's top level is on that stack.
queueMicrotask(() => registerApp(createPreviewServices()));

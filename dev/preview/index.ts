import './coveredScreens.css';

import { registerApp } from '@/registerApp';

import { createPreviewServices } from './createPreviewServices';

registerApp(createPreviewServices());

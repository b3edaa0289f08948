// Expo's polyfills and asset handling must be installed before any other module runs.
import 'expo';

import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/device/createDeviceServices';

registerApp(createDeviceServices());

import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/device/createDeviceServices';

registerApp(createDeviceServices());

export { WaterTemperatureScreen as default } from '@/features/tools/WaterTemperatureScreen';

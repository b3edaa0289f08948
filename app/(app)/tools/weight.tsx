export { WeightConverterScreen as default } from '@/features/tools/WeightConverterScreen';

export { WeighingScreen as default } from '@/features/weighing/WeighingScreen';

export { YeastScreen as default } from '@/features/tools/YeastScreen';

export { GuideListScreen as default } from '@/features/guide/GuideListScreen';

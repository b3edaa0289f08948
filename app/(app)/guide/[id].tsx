export { GuidePageScreen as default } from '@/features/guide/GuidePageScreen';

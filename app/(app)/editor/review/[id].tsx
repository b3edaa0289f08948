export { ReviewScreen as default } from '@/features/questions/review/ReviewScreen';

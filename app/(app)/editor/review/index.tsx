export { ReviewQueueScreen as default } from '@/features/questions/review/ReviewQueueScreen';

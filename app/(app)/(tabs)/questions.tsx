export { QuestionListScreen as default } from '@/features/questions/QuestionListScreen';

export { QuestionScreen as default } from '@/features/questions/QuestionScreen';

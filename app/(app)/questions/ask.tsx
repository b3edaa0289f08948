export { AskScreen as default } from '@/features/questions/ask/AskScreen';

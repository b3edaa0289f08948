export { ReaderScreen as default } from '@/features/learn/reader/ReaderScreen';

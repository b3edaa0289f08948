export { BookSearchScreen as default } from '@/features/learn/search/BookSearchScreen';

export { StandardsScreen as default } from '@/features/standards/StandardsScreen';

export { RecordScreen as default } from '@/features/editor/form/RecordScreen';

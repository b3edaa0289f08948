export { RecordListScreen as default } from '@/features/editor/list/RecordListScreen';

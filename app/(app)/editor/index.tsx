export { EditorHomeScreen as default } from '@/features/editor/EditorHomeScreen';

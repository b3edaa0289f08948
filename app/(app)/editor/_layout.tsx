export { EditorLayout as default } from '@/features/editor/EditorLayout';

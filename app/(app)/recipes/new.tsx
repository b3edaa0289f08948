export { RecipeEditorScreen as default } from '@/features/recipes/editor/RecipeEditorScreen';

export { RecipeListScreen as default } from '@/features/recipes/list/RecipeListScreen';

export { RecipeDetailScreen as default } from '@/features/recipes/detail/RecipeDetailScreen';

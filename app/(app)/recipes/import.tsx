export { RecipeImportScreen as default } from '@/components/recipeSheets/RecipeImportScreen';

export { EditRecipeScreen as default } from '@/components/recipes/editor/RecipeEditor';

export { RecipeScreen as default } from '@/components/recipes/page/RecipeScreen';

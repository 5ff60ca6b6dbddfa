export { NewIngredientScreen as default } from '@/components/ingredients/IngredientEditor';

export { EditIngredientScreen as default } from '@/components/ingredients/IngredientEditor';

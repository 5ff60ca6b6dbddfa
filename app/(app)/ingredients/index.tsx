export { IngredientsScreen as default } from '@/components/ingredients/IngredientsScreen';

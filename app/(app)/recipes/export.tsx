export { ExportScreen as default } from '@/components/recipeSheets/ExportScreen';

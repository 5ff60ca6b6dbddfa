export { CookListScreen as default } from '@/components/cooking/CookListScreen';

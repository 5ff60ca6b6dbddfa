export { CookScreen as default } from '@/components/cooking/CookScreen';

export { MiseScreen as default } from '@/components/mise/MiseScreen';

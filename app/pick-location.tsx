export { PickLocationScreen as default } from '@/components/account/PickLocationScreen';

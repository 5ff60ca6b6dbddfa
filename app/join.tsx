export { JoinScreen as default } from '@/components/account/JoinScreen';

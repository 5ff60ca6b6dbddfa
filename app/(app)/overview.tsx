export { OverviewScreen as default } from '@/components/margins/OverviewScreen';

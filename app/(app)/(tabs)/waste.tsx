export { WasteScreen as default } from '@/components/waste/WasteScreen';

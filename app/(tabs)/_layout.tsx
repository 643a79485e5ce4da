export { TabBar as default } from '@/features/navigation/TabBar';

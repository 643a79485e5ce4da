export { LoansScreen as default } from '@/features/home/LoansScreen';

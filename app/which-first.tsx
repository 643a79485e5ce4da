export { WhichFirstScreen as default } from '@/features/prepay/WhichFirstScreen';

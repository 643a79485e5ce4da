import { CheckScreen } from '@/features/bank-check/CheckScreen';
import { loanRoute } from '@/features/navigation/loanRoute';

export default loanRoute(CheckScreen);

import { LoanScreen } from '@/features/loan/LoanScreen';
import { loanRoute } from '@/features/navigation/loanRoute';

export default loanRoute(LoanScreen);

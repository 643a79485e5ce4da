import { LoanFormScreen } from '@/features/loan-form/LoanFormScreen';
import { loanRoute } from '@/features/navigation/loanRoute';

export default loanRoute(LoanFormScreen);

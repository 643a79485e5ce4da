export { NewLoanScreen as default } from '@/features/loan-form/LoanFormScreen';

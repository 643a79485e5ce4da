import { FillScreen } from '@/features/reviews/FillScreen';
import { loanRoute } from '@/features/navigation/loanRoute';

export default loanRoute(FillScreen);

import { loanRoute } from '@/features/navigation/loanRoute';
import { ReviewsScreen } from '@/features/reviews/ReviewsScreen';

export default loanRoute(ReviewsScreen);

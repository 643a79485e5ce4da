import { SimulateScreen } from '@/features/prepay/SimulateScreen';
import { loanRoute } from '@/features/navigation/loanRoute';

export default loanRoute(SimulateScreen);

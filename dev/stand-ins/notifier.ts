import type { Notifier } from '@/shared/lib/services/notifier';
import type { Phone } from './phone';

// Like an iPhone, it silently keeps only the last 64.
const CAPACITY = 64;

export function createNotifierStandIn(phone: Phone): Notifier {
  const keep = (wanted: (held: ReturnType<Phone['getState']>['pending'][number]) => boolean) =>
    phone.setState(({ pending }) => ({ pending: pending.filter(wanted) }));

  async function permission() {
    const { askedForNotifications, deniesNotifications } = phone.getState();
    return deniesNotifications ? 'denied' : askedForNotifications ? 'granted' : 'undetermined';
  }

  return {
    capacity: CAPACITY,
    permission,
    requestPermission() {
      phone.setState({ askedForNotifications: true });
      return permission();
    },
    // As if the user had allowed them there and come back.
    async openSystemSettings() {
      phone.setState({
        presence: 'background',
        deniesNotifications: false,
        askedForNotifications: true,
      });
      phone.setState({ presence: 'active' });
    },
    async schedule(request) {
      if ((await permission()) !== 'granted') return undefined;
      const platformId = [request.type, request.loanId, request.date].join('.');
      const held = { ...request, platformId, fireAt: request.fireAt.getTime() };
      phone.setState(({ pending }) => ({ pending: [...pending, held].slice(-CAPACITY) }));
      return platformId;
    },
    cancel: async (id) => keep(({ platformId }) => platformId !== id),
    cancelAllForLoan: async (id) => keep(({ loanId }) => loanId !== id),
    cancelAllPending: async () => keep(() => false),
    // The pretend phone never delivers any.
    dismissAllDelivered: async () => {},
    onTap: (listener) =>
      phone.subscribe(({ tapped }) => {
        if (!tapped) return;
        phone.setState({ tapped: null });
        listener(tapped);
      }),
  };
}

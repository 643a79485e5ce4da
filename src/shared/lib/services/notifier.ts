export const NOTIFICATION_TYPES = ['due', 'review', 'reopen'] as const;

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Where a tap leads. The closing "open the app" notification has no loan. */
export interface NotificationTarget {
  type: (typeof NOTIFICATION_TYPES)[number];
  loanId: string | null;
  /** The due date or review date. */
  date?: string;
}

export interface NotificationRequest extends NotificationTarget {
  fireAt: Date;
  title: string;
  body: string;
}

export interface Notifier {
  /** How many the system holds at once. */
  readonly capacity: number;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** The platform's id, or nothing without permission. */
  schedule(request: NotificationRequest): Promise<string | undefined>;
  cancel(platformId: string): Promise<void>;
  /** Pending and delivered ones. */
  cancelAllForLoan(loanId: string): Promise<void>;
  cancelAllPending(): Promise<void>;
  dismissAllDelivered(): Promise<void>;
  /** Reports each tap once, the one that launched the app included. */
  onTap(listener: (target: NotificationTarget) => void): () => void;
}

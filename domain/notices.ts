import { DAY } from './time';

export const NOTICE_KINDS = ['sent', 'arrived'] as const;

export interface Notice {
  kind: (typeof NOTICE_KINDS)[number];
  letterId: string;
  title: string;
}

export type NoticeSubject = Pick<Notice, 'kind' | 'letterId'>;

export const NOTICE_LIFETIME = 14 * DAY;

export const ARRIVED_TITLE = 'A letter has arrived';

export const sentTitle = (senderName: string) =>
  `A letter is on its way from ${senderName}`;

/** The same event always gets the same id, so it cannot be announced twice. */
export const noticeId = ({ letterId, kind }: NoticeSubject) =>
  `${letterId}_${kind}`;

/** The seam for a push vendor. The device implements the first two, the server the third. */
export interface PushGateway {
  /** This install's token, or null without permission. Never prompts. */
  register(): Promise<string | null>;
  /** Gives the handler the account's notices, now and after each change. Returns how to stop. */
  onReceive(handler: (notices: Notice[]) => void): () => void;
  send(userId: string, title: string, subject: NoticeSubject): void;
}

import { create } from 'zustand';
import type { Alert } from '@/domain/alerts';

export type BannerMessage =
  | ({ kind: 'alert' } & Alert)
  | { kind: 'sent'; title: string; detail: string; letterId: string }
  | { kind: 'note'; title: string };

/** The one message at the top of the app. A newer one takes its place. */
export const useBanner = create<{ message: BannerMessage | null }>(() => ({
  message: null,
}));

export const showBanner = (message: BannerMessage) =>
  useBanner.setState({ message });

export const showNote = (title: string) => showBanner({ kind: 'note', title });

export const dismissBanner = () => useBanner.setState({ message: null });

import { captureException, init } from '@sentry/react-native';
import { scrub } from './scrub';

export function connectSentry(dsn: string) {
  init({
    dsn,
    beforeSend: scrub,
    // Breadcrumbs record labels and URLs, which name people.
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
  });
  return (error: unknown) => captureException(error);
}

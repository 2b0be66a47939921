import type { ErrorEvent, Exception } from '@sentry/react-native';

// A message of several lines can be misread as frames, so a frame must point into our code.
const BUNDLE = /\.(js|jsbundle|bundle)$/;

const scrubException = ({
  type,
  mechanism,
  stacktrace,
}: Exception): Exception => ({
  type,
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  stacktrace: {
    frames: stacktrace?.frames
      ?.filter(({ filename }) => BUNDLE.test(filename ?? ''))
      .map(({ filename, function: name, lineno, colno }) => ({
        filename,
        function: name,
        lineno,
        colno,
      })),
  },
});

/** Keeps a crash's kind and place in the code. Even its message goes: it may quote a letter. */
export const scrub = (event: ErrorEvent): ErrorEvent => ({
  type: undefined,
  event_id: event.event_id,
  timestamp: event.timestamp,
  level: event.level,
  platform: event.platform,
  release: event.release,
  dist: event.dist,
  environment: event.environment,
  sdk: event.sdk,
  exception: { values: event.exception?.values?.map(scrubException) },
});

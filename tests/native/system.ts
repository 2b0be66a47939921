/** A phone's operating system, as the Expo modules' Kotlin and Swift sources present it. */
export const system = {};

export const resetSystem = () =>
  Object.assign(system, {
    permission: { status: 'granted', granted: true, canAskAgain: true },
    calls: [],
    alarms: new Map(),
    tray: [],
    tasks: new Map(),
    lastResponse: null,
    geocode: async () => [{ city: null }],
  });

function eventSource(methods) {
  const listeners = new Set();
  return {
    __expo_module_name__: 'stand-in',
    addListener(name, listener) {
      const entry = { name, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    emit: (name, event) =>
      Promise.all(
        [...listeners]
          .filter((entry) => entry.name === name)
          .map(({ listener }) => listener(event)),
      ),
    ...methods,
  };
}

const record =
  (name) =>
  async (...args) =>
    void system.calls.push([name, ...args]);

export const nativeModules = {
  scheduler: {
    async scheduleNotificationAsync(identifier, content, trigger) {
      if (trigger?.type === 'timeInterval')
        system.alarms.set(identifier, { identifier, content, trigger });
      else system.tray.push({ identifier, content, trigger });
    },
    getAllScheduledNotificationsAsync: async () => [...system.alarms.values()],
    cancelScheduledNotificationAsync: async (identifier) =>
      system.alarms.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => system.alarms.clear(),
  },
  permissions: {
    getPermissionsAsync: async () => system.permission,
    async requestPermissionsAsync(options) {
      system.calls.push(['prompt', options]);
      return (system.permission = { status: 'granted', granted: true });
    },
  },
  channels: { setNotificationChannelAsync: record('channel') },
  presenter: { dismissAllNotificationsAsync: async () => (system.tray = []) },
  handler: eventSource({ handleNotificationAsync: record('behaviour') }),
  emitter: eventSource({
    getLastNotificationResponse: () => system.lastResponse,
    clearLastNotificationResponse: () => (system.lastResponse = null),
  }),
  taskManager: eventSource({
    EVENT_NAME: 'execute',
    isTaskRegisteredAsync: async (name) => system.tasks.has(name),
    notifyTaskFinishedAsync: record('finished'),
  }),
  backgroundTasks: {
    getStatusAsync: async () => 2,
    registerTaskAsync: async (name, options) => system.tasks.set(name, options),
    unregisterTaskAsync: async (name) => system.tasks.delete(name),
  },
  location: eventSource({
    getForegroundPermissionsAsync: async () => ({
      status: 'granted',
      granted: true,
    }),
    getCurrentPositionAsync: async () => ({
      coords: { latitude: 48.8712, longitude: 2.2834 },
    }),
    reverseGeocodeAsync: (point) =>
      record('geocode')(point).then(system.geocode),
  }),
  haptics: { notificationAsync: record('haptic') },
};

export const callsTo = (wanted) =>
  system.calls.filter(([name]) => name === wanted).map(([, ...args]) => args);

export function ringInForeground(identifier) {
  const request = system.alarms.get(identifier);
  system.alarms.delete(identifier);
  return nativeModules.handler.emit('onHandleNotification', {
    id: identifier,
    notification: { request },
  });
}

export const responseFor = (letterId) => ({
  notification: { request: { content: { data: { letterId } } } },
});

export const tapNotification = (letterId) =>
  nativeModules.emitter.emit(
    'onDidReceiveNotificationResponse',
    responseFor(letterId),
  );

export const runBackgroundTasks = () =>
  Promise.all(
    [...system.tasks.keys()].map((taskName) =>
      nativeModules.taskManager.emit('execute', {
        executionInfo: { taskName },
      }),
    ),
  );

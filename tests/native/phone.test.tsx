import {
  afterEach,
  beforeEach,
  describe,
  expect,
  jest,
  test,
} from '@jest/globals';
import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';
import { Root } from '@/app/root';
import { useDevice } from '@/src/hooks/use-device';
import { endSession, startSession } from '@/src/services/session';
import { change, post, resetBackend, storedToken } from './backend';
import {
  callsTo,
  resetSystem,
  responseFor,
  ringInForeground,
  runBackgroundTasks,
  system,
  tapNotification,
} from './system';

jest.useFakeTimers();
configure({ asyncUtilTimeout: 9000 });

const isAndroid = Platform.OS === 'android';
const press = async (name, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));
const expectAlarms = (count) =>
  waitFor(() => expect(system.alarms.size).toBe(count));

function setAppState(state) {
  AppState.currentState = state;
  act(() => useDevice.setState({ isInFront: state === 'active' }));
}

async function launch(landmark = 'Mailbox') {
  await startSession();
  render(<Root />);
  await screen.findAllByText(landmark);
  await settle();
}

beforeEach(() => {
  resetSystem();
  resetBackend();
  setAppState('active');
});

afterEach(async () => {
  cleanup();
  await endSession();
});

test('someone who is signed out sees Welcome, and no prompt', async () => {
  change({ userId: undefined });
  await launch('Slow Letter');
  expect(system.calls).toEqual([]);
});

describe('permission', () => {
  test('is asked for on a tap, never at launch, without a badge and after the channel exists', async () => {
    system.permission = {
      status: 'undetermined',
      granted: false,
      canAskAgain: true,
    };
    await launch();
    expect([callsTo('prompt'), storedToken()]).toEqual([[], null]);

    system.calls = [];
    await press('Enable notifications');
    await waitFor(() => expect(storedToken()).toEqual(expect.any(String)));
    expect(system.calls).toEqual(
      isAndroid
        ? [
            [
              'channel',
              'letters',
              expect.objectContaining({ showBadge: false }),
            ],
            ['prompt', undefined],
          ]
        : [
            [
              'prompt',
              { allowAlert: true, allowSound: true, allowBadge: false },
            ],
          ],
    );
  });

  test('withdrawn in the system settings cancels the alarms, and the banner leads back there', async () => {
    post('one', 5);
    await launch();
    await expectAlarms(1);

    setAppState('background');
    system.permission = {
      status: 'denied',
      granted: false,
      canAskAgain: false,
    };
    setAppState('active');
    await press('Enable notifications');
    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
    await settle();
    expect([system.alarms.size, storedToken(), callsTo('prompt')]).toEqual([
      0,
      null,
      [],
    ]);
  });
});

describe('alarms', () => {
  test('are set by interval from server time, for the soonest 60 arrivals', async () => {
    for (let hours = 70; hours > 0; hours -= 1) post(`in-${hours}`, hours);
    await launch();
    await expectAlarms(60);
    expect(system.alarms.has('in-61')).toBe(false);
    const { content, trigger } = system.alarms.get('in-2');
    expect(content).toEqual({
      title: 'A letter has arrived',
      data: { letterId: 'in-2' },
      sound: true,
    });
    expect(trigger).toEqual({
      type: 'timeInterval',
      repeats: false,
      channelId: 'letters',
      seconds: expect.closeTo(7200, -1),
    });
  });

  test('that ring in the foreground give a banner in place of the system alert, and the notice adds nothing', async () => {
    post('soon', 0.01);
    await launch();
    await expectAlarms(1);
    await act(() => jest.advanceTimersByTimeAsync(38_000));
    await act(() => ringInForeground('soon'));
    expect(screen.getByText('A letter has arrived')).toBeTruthy();
    expect(callsTo('behaviour')).toEqual([
      [
        'soon',
        expect.objectContaining({
          shouldShowBanner: false,
          shouldShowList: false,
        }),
      ],
    ]);

    await press('Dismiss');
    act(() =>
      change({
        notices: [
          { kind: 'arrived', letterId: 'soon', title: 'A letter has arrived' },
        ],
      }),
    );
    await settle();
    expect(screen.queryByText('A letter has arrived')).toBeNull();
  });

  test.each([
    ['a block', [[/From Lyon/], ['Options for @ada'], ['Block'], ['Block']]],
    ['the toggle', [['Settings'], ['Notifications', 'switch']]],
    ['signing out', [['Settings'], ['Sign out'], ['Sign out']]],
    [
      'deleting the account',
      [['Settings'], ['Delete account'], ['Delete account']],
    ],
  ])('are cancelled by %s', async (_, presses) => {
    post('one', 5);
    await launch();
    await expectAlarms(1);
    for (const target of presses) {
      const confirmation = screen.queryByLabelText('Type DELETE to confirm');
      if (confirmation) fireEvent.changeText(confirmation, 'DELETE');
      await press(...target);
    }
    await expectAlarms(0);
    await settle();
  });
});

test('with no screen mounted, the background task announces a new letter once and sets its alarm', async () => {
  await launch();
  expect([...system.tasks.values()]).toEqual([{ minimumInterval: 15 }]);
  cleanup();
  setAppState('background');

  post('new', 5);
  await runBackgroundTasks();
  await runBackgroundTasks();
  expect(system.tray).toMatchObject([
    {
      content: { title: 'A letter is on its way from Ada' },
      trigger: isAndroid ? { type: 'channel', channelId: 'letters' } : null,
    },
  ]);
  expect([...system.alarms.keys()]).toEqual(['new']);
  expect(callsTo('finished').map(([, { result }]) => result)).toEqual([1, 1]);
});

describe.each([
  ['under way', 'travelling', 'Sealed until it arrives'],
  ['arrived', 'here', 'Dear Ben'],
  ['gone', 'gone', 'That letter is no longer here'],
])('a tap on a letter that is %s', (_, letterId, landmark) => {
  beforeEach(() => {
    post('here', -1);
    post('travelling', 5);
    change({ notices: [] });
  });

  test('opens the right screen from a cold start, and only that once', async () => {
    system.lastResponse = responseFor(letterId);
    await launch(landmark);
    expect(system.lastResponse).toBeNull();
  });

  test('opens the right screen in a running app', async () => {
    await launch();
    await act(() => tapNotification(letterId));
    expect(await screen.findByText(landmark)).toBeTruthy();
  });
});

test('an invite link fills in Add friend', async () => {
  jest
    .spyOn(Linking, 'getInitialURL')
    .mockResolvedValueOnce('slowletter://add/noor_writes');
  await launch('Add friend');
  expect(screen.getByLabelText("Friend's handle").props.value).toBe(
    'noor_writes',
  );
});

test.each([
  [
    'names a listed town',
    async () => [{ city: 'Neuilly-sur-Seine' }],
    'Neuilly-sur-Seine',
  ],
  ['gives a null city', async () => [{ city: null }], 'Paris'],
  ['hangs', () => new Promise(() => {}), 'Paris'],
])(
  'when the geocoder %s, a letter is sealed with a haptic and leaves from the right town',
  async (_, geocode, town) => {
    system.geocode = geocode;
    await launch();
    await press('Write');
    await press(/Ada/);
    fireEvent.changeText(await screen.findByLabelText('Your letter'), 'Hello');
    await screen.findByText(`From ${town}`);
    await press('Seal and send');
    await press('Send it');
    await screen.findByText('Sealed and sent to Ada');
    expect(callsTo('haptic')).toEqual([['success']]);
    expect(callsTo('geocode')).toEqual([
      [{ latitude: 48.87, longitude: 2.28 }],
    ]);
  },
);

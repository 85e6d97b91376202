import { AppState, Dimensions, Platform } from 'react-native';

const fresh = () => ({
  /** 'granted', 'denied' or 'undetermined', and what the user says when asked. */
  permission: 'granted',
  answer: 'granted',
  approximate: false,
  locationOn: true,
  /** Where the phone is when a watch begins, if it knows. */
  position: null,
  /** The options of the background task while it is running. */
  task: null,
  notificationsAllowed: true,
  notifications: [],
  /** The notifications that are set for later. */
  scheduled: [],
  /** The names of the sounds that the app has played. */
  sounds: [],
  /** The outside pages that were opened. Each stays open until its `close(result)`. */
  pages: [],
});

/** What the mocks of expo-location, expo-task-manager and expo-notifications answer from. */
export const phone = {
  ...fresh(),
  watches: new Set(),
  executors: new Map(),

  reset() {
    Object.assign(phone, fresh());
    AppState.currentState = 'active';
    phone.setScreen();
  },

  /** Call it before rendering. Jest's own phone has its text at twice the usual size. */
  setScreen({ width = 390, height = 844, fontScale = 1 } = {}) {
    Dimensions.set({ window: { width, height, fontScale, scale: 2 } });
  },

  lock() {
    AppState.currentState = 'background';
  },

  unlock() {
    AppState.currentState = 'active';
  },

  /** Unlocks, and tells whoever began to listen during this test. */
  returnToApp() {
    phone.unlock();
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
  },

  /** Delivers a fix as the system does: to watches only on screen, to the task always. */
  async moveTo(point) {
    phone.position = point;
    const location = locationAt(point);
    if (AppState.currentState === 'active') {
      phone.watches.forEach(({ onLocation }) => onLocation(location));
    }
    if (phone.task) phone.runTask({ data: { locations: [location] } });
  },

  runTask: (body) => Promise.all([...phone.executors.values()].map((execute) => execute(body))),
};

/** iOS gives fractions of a millisecond, and -1 for an unknown heading or speed. */
export function locationAt({ lat, lng, ts = Date.now(), ...coords }) {
  const [unknown, fraction] = Platform.OS === 'ios' ? [-1, 0.25] : [0, 0];
  return {
    coords: {
      latitude: lat,
      longitude: lng,
      accuracy: 5,
      heading: unknown,
      speed: unknown,
      ...coords,
    },
    timestamp: ts + fraction,
  };
}

import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// Node's own json() builds objects outside Jest's sandbox. TanStack Query does not take those for
// plain objects, and would not keep the identity of unchanged data as it does on a phone.
globalThis.Response = class extends Response {
  json = async () => JSON.parse(await this.text());
};

// `findBy` and `waitFor` wait for a real server, also on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

// Responses, WebSocket messages and animation frames arrive between a test's steps, as on a phone.
// React schedules those updates itself; Testing Library still wraps its own events in act().
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

import { format } from 'node:util';

/**
 * A console warning or error fails the running test. A test that expects one replaces the method
 * with `jest.spyOn(console, 'error').mockImplementation()`.
 */
const messages: string[] = [];

for (const level of ['warn', 'error'] as const) {
  console[level] = (...values: unknown[]) => {
    messages.push(new Error(`console.${level}: ${format(...values)}`).stack!);
  };
}

function assertNoConsoleOutput() {
  const unexpectedMessages = messages.splice(0);
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console output:\n\n${unexpectedMessages.slice(0, 3).join('\n\n')}`);
  }
}

afterEach(assertNoConsoleOutput);
afterAll(assertNoConsoleOutput);

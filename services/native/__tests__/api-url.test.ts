import { getApiUrl } from '@/services/native/api-url';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

it('removes a trailing slash', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://library.example.edu/api/';

  expect(getApiUrl()).toBe('https://library.example.edu/api');
});

it.each(['', 'library.example.edu', 'https://'])('names the variable when it is "%s"', (value) => {
  process.env.EXPO_PUBLIC_API_URL = value;

  expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL must be');
});

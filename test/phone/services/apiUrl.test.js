import { checkedApiUrl } from '../../../src/services/apiUrl.js';

test.each(['https://api.example.com', 'https://example.com:8443/api/'])('%s is accepted', (url) => {
  expect(checkedApiUrl(url)).toBe(url);
});

test.each([undefined, '', '/api', 'https://', 'http://localhost:3000', 'example.com/https://'])(
  '%j is refused, naming the setting',
  (url) => {
    expect(() => checkedApiUrl(url)).toThrow('EXPO_PUBLIC_API_URL');
  },
);

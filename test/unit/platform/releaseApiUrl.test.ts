import { transformSync } from '@babel/core';

function compileEntryPoint(apiUrl: string | undefined) {
  jest.replaceProperty(process, 'env', { ...process.env, TERCET_API_URL: apiUrl });
  return transformSync('start(process.env.TERCET_API_URL);', {
    configFile: false,
    plugins: ['./scripts/inlineApiUrlPlugin.js'],
  })?.code;
}

afterEach(() => jest.restoreAllMocks());

test('inlines an HTTPS address', () => {
  expect(compileEntryPoint('https://api.example.com')).toBe('start("https://api.example.com");');
});

test.each([undefined, '', 'api.example.com', 'http://api.example.com'])(
  'fails the build for %p',
  (apiUrl) => {
    expect(() => compileEntryPoint(apiUrl)).toThrow('TERCET_API_URL must be an https:// URL');
  },
);

import { transformSync } from '@babel/core';

function compileEntryPoint(variableName: string, url: string | undefined) {
  jest.replaceProperty(process, 'env', { ...process.env, [variableName]: url });
  return transformSync(`start(process.env.${variableName});`, {
    configFile: false,
    plugins: ['./scripts/inlineUrlsPlugin.js'],
  })?.code;
}

afterEach(() => jest.restoreAllMocks());

describe.each(['TERCET_API_URL', 'TERCET_PRIVACY_POLICY_URL'])('%s', (variableName) => {
  test('inlines an HTTPS address', () => {
    expect(compileEntryPoint(variableName, 'https://example.com')).toBe(
      'start("https://example.com");',
    );
  });

  test.each([undefined, '', 'example.com', 'http://example.com'])(
    'fails the build for %p',
    (url) => {
      expect(() => compileEntryPoint(variableName, url)).toThrow(
        `${variableName} must be an https:// URL`,
      );
    },
  );
});

const { URL } = require('node:url');

const URL_VARIABLE_NAMES = ['TERCET_API_URL', 'TERCET_PRIVACY_POLICY_URL'];

/** @param {string} variableName @returns {string} */
function readHttpsUrl(variableName) {
  const value = process.env[variableName] ?? '';
  if (!URL.canParse(value) || new URL(value).protocol !== 'https:') {
    throw new Error(`${variableName} must be an https:// URL in a release build; got "${value}"`);
  }
  return value;
}

/**
 * Inlines process.env.<name> for URL_VARIABLE_NAMES, and fails the build without an HTTPS URL.
 * @param {typeof import('@babel/core')} babel
 * @returns {import('@babel/core').PluginObj}
 */
module.exports = function inlineUrlsPlugin({ types }) {
  return {
    visitor: {
      MemberExpression(path) {
        const variableName = URL_VARIABLE_NAMES.find((name) =>
          path.matchesPattern(`process.env.${name}`),
        );
        if (variableName) path.replaceWith(types.stringLiteral(readHttpsUrl(variableName)));
      },
    },
  };
};

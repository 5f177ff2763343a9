const { URL } = require('node:url');

/** @param {string | undefined} value @returns {string} */
function parseApiUrl(value = '') {
  if (!URL.canParse(value) || new URL(value).protocol !== 'https:') {
    throw new Error(`TERCET_API_URL must be an https:// URL in a release build; got "${value}"`);
  }
  return value;
}

/**
 * Replaces process.env.TERCET_API_URL with its value, and fails the build without an HTTPS URL.
 * @param {typeof import('@babel/core')} babel
 * @returns {import('@babel/core').PluginObj}
 */
module.exports = function inlineApiUrlPlugin({ types }) {
  return {
    visitor: {
      MemberExpression(path) {
        if (path.matchesPattern('process.env.TERCET_API_URL')) {
          path.replaceWith(types.stringLiteral(parseApiUrl(process.env.TERCET_API_URL)));
        }
      },
    },
  };
};

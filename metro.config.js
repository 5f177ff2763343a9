const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

function createDirectoryPattern(directory) {
  const absolutePath = path.join(__dirname, directory) + path.sep;
  return new RegExp(`^${absolutePath.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The URLs are inlined into index.js, so a cached transform is valid for one pair only.
  cacheVersion: `${process.env.TERCET_API_URL} ${process.env.TERCET_PRIVACY_POLICY_URL}`,
  // The server has its own node_modules, which Metro would otherwise crawl and watch. Playwright
  // deletes directories right after creating them, which ends Metro's watcher with ENOENT.
  resolver: { blockList: ['server', 'test-results'].map(createDirectoryPattern) },
});

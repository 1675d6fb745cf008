const { getDefaultConfig } = require('expo/metro-config');
const { z } = require('zod');

const contentUrlSchema = z.url({ protocol: /^https$/ }).regex(/^https:\/\/[^\s?#]+$/);
const contentUrl = process.env.EXPO_PUBLIC_CONTENT_URL ?? '';

// Checked here because only bundling loads this file; a debug build, which has no bundle, does not.
if (process.env.NODE_ENV === 'production' && !contentUrlSchema.safeParse(contentUrl).success) {
  throw new Error(
    `EXPO_PUBLIC_CONTENT_URL must be the content service's https:// address, without a query or ` +
      `fragment, but is "${contentUrl}". See docs/releasing.md.`,
  );
}

const config = getDefaultConfig(__dirname);
// The address is inlined into index.js, whose cached transform would keep the previous one.
config.cacheVersion = contentUrl;

module.exports = config;

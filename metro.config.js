// Metro needs this function, which Node 20 lacks.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};

// The app makes no fetch call, so Expo's own implementation would only add 25 KB of bytecode.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const { getDefaultConfig } = require('expo/metro-config');

// The address is inlined in the bundle and iOS blocks plain HTTP, so a release without a valid one
// could never send feedback. Expo sets NODE_ENV and loads .env before it reads this file.
const feedbackApiUrl = process.env.EXPO_PUBLIC_FEEDBACK_API_URL ?? '';
if (process.env.NODE_ENV === 'production' && URL.parse(feedbackApiUrl)?.protocol !== 'https:') {
  throw new Error(
    `A release bundle needs an https URL in EXPO_PUBLIC_FEEDBACK_API_URL, got "${feedbackApiUrl}"`,
  );
}

module.exports = getDefaultConfig(__dirname);

// Bookkeeping that no test reads, and that took a third of the tests' time.

// React captures a stack for each element that it makes, until this count reaches its limit.
Object.defineProperty(
  require('react').__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  'recentlyCreatedOwnerStacks',
  { get: () => Infinity, set() {} },
);

// The preset makes this a mock, which records a call for each component that React renders.
performance.now = Date.now;

// Each use of one of React Native's exports is a `require`, which Jest resolves afresh.
const native = require('react-native');
for (const name of ['Animated', 'Platform', 'Pressable', 'processColor', 'StyleSheet', 'Text', 'View'])
  Object.defineProperty(native, name, { value: native[name] });

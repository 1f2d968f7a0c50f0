import fc from 'fast-check';

// Hermes lacks these built-ins. Removing them makes a test fail where a phone would.
const UNSUPPORTED_BUILT_INS: [owner: object, name: string][] = [
  [globalThis, 'crypto'],
  [globalThis, 'FinalizationRegistry'],
  [Array.prototype, 'toSorted'],
  [Array, 'fromAsync'],
  [Object, 'groupBy'],
  [Intl, 'RelativeTimeFormat'],
  [Intl, 'PluralRules'],
  [Intl, 'DurationFormat'],
  [Intl, 'ListFormat'],
  [Intl.NumberFormat.prototype, 'formatToParts'],
];

for (const [owner, name] of UNSUPPORTED_BUILT_INS) {
  Reflect.deleteProperty(owner, name);
}

fc.configureGlobal({ seed: 20270111 });

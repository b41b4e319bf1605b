// Takes away what Node has and Hermes lacks, so that code which needs it fails here too.
const remove = (owner, names) => names.forEach((name) => Reflect.deleteProperty(owner, name));

const INTL = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
remove(
  Intl,
  Object.getOwnPropertyNames(Intl).filter((name) => !INTL.includes(name)),
);
remove(Intl.DateTimeFormat.prototype, ['formatRange', 'formatRangeToParts']);
// On iOS it is there, and ends the process.
remove(Intl.NumberFormat.prototype, ['formatToParts']);
remove(Array.prototype, ['toSorted']);
remove(Array, ['fromAsync']);
remove(Object, ['groupBy']);
remove(Map, ['groupBy']);
remove(globalThis, ['crypto']);

/** Later releases add fields; what an earlier one gave must all still be there. */
export function asFarAs(old, now) {
  if (Array.isArray(old) && old.length === now?.length)
    return old.map((item, index) => asFarAs(item, now[index]));
  if (!(old instanceof Object) || Array.isArray(old) || !now) return now;
  return Object.fromEntries(Object.keys(old).map((key) => [key, asFarAs(old[key], now[key])]));
}

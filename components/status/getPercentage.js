/** Returns `value` as a percentage of `total`, at most 100, and 0 when `total` is 0. */
const getPercentage = (value, total) => (total > 0 ? Math.min(100, (value * 100) / total) : 0);

export default getPercentage;

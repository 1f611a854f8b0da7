/** 4900 becomes R49, and 4950 becomes R49.50. */
export function formatRand(cents: number): string {
  return `R${(cents / 100).toFixed(cents % 100 === 0 ? 0 : 2)}`;
}

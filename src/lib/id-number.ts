/** 9001015009086 becomes 900101 5009 086. */
export function formatIdNumber(idNumber: string): string {
  return idNumber.replace(/^(\d{6})(\d{4})(\d{3})$/, '$1 $2 $3');
}

/** 9001015009086 becomes 900101 5009 086. */
export function formatIdNumber(idNumber: string): string {
  return idNumber.replace(/^(\d{6})(\d{4})(\d{3})$/, '$1 $2 $3');
}

/** Removes the spaces, dashes and invisible marks of a typed or pasted ID number. */
export function stripIdNumber(input: string): string {
  return input.replace(/[\s\p{Cf}\p{Pd}]/gu, '');
}

/** The Luhn check of a 13-digit `idNumber`: doubles every second digit, then adds all digits. */
export function hasValidCheckDigit(idNumber: string): boolean {
  const products = Array.from(idNumber, (digit, index) => Number(digit) * (1 + (index % 2)));
  const digitSum = Array.from(products.join(''), Number).reduce((sum, digit) => sum + digit, 0);
  return digitSum % 10 === 0;
}

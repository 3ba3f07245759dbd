/** Both dates are `YYYY-MM-DD`. In a common year, a child born on 29 February has the birthday on 1 March. */
export function describeChildAge(birthDate: string, today: string): string {
  const yearDifference = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hasHadBirthday = today.slice(5) >= birthDate.slice(5);
  const ageYears = hasHadBirthday ? yearDifference : yearDifference - 1;
  if (ageYears < 1) return 'Under 1 year old';
  return ageYears === 1 ? '1 year old' : `${ageYears} years old`;
}

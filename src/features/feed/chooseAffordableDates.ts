import type { LocalDate } from '@domain/localDate';

/** Returns the days that `balance` covers, taking each in the order given if it still fits. */
export function chooseAffordableDates(
  days: { date: LocalDate; price: number }[],
  balance: number
): LocalDate[] {
  const dates: LocalDate[] = [];
  let remainingCredits = balance;
  for (const { date, price } of days) {
    if (price > remainingCredits) continue;
    remainingCredits -= price;
    dates.push(date);
  }
  return dates;
}

const MINUS_SIGN = '−';

/** Formats an integer with comma grouping, as both languages write it: `10,000`. */
export function formatInteger(value: number): string {
  const digits = String(Math.abs(value)).replace(/\B(?=(\d{3})+$)/g, ',');
  return value < 0 ? MINUS_SIGN + digits : digits;
}

export function formatMoney(amount: number): string {
  return `${formatInteger(amount)}₮`;
}

export function formatSignedMoney(amount: number): string {
  return amount > 0 ? `+${formatMoney(amount)}` : formatMoney(amount);
}

/** Returns `10,100–12,400₮`, or one amount when the bounds are equal. */
export function formatFareRange(range: { estimateMin: number; estimateMax: number }): string {
  if (range.estimateMin === range.estimateMax) {
    return formatMoney(range.estimateMax);
  }
  return `${formatInteger(range.estimateMin)}–${formatMoney(range.estimateMax)}`;
}

/** Returns `m:ss`, rounded up to a second and not below `0:00`. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / 1000));
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

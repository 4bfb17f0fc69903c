export { CURRENCIES, isCurrencyCode } from "./currencies";
export { formatAmountInput, formatMoney } from "./formatMoney";
export { type Money, parseMoney } from "./parseMoney";

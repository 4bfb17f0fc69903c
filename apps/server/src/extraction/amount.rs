//! Converts the numbers that shops print into minor units.
//!
//! Unlike a typed amount, a printed one has no known locale, may have excess decimals, and cannot be
//! sent back for correction.

use iso_currency::Currency;

use super::text::Pattern;
use crate::money::MAX_AMOUNT;

/// Digits with grouping and decimal separators, such as `1 249,90`, `2'450.50` or `1,24,990`.
pub static NUMBER: Pattern =
    Pattern::new(r"(?: [0-9]{1,3} (?: [\x20'’][0-9]{3} )+ [0-9]* | [0-9]+ ) (?: [.,][0-9]+ )*");

/// Currencies whose shops never group digits with a full stop.
const DECIMAL_POINT_CURRENCIES: [Currency; 9] = {
    use Currency::*;
    [USD, GBP, CAD, AUD, NZD, CHF, INR, CNY, SGD]
};

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Price {
    /// In the minor unit of `currency`.
    pub amount: i64,
    pub currency: Currency,
}

impl Price {
    /// Reads the first number in `text`. Zero is a placeholder on shop pages and gives `None`.
    pub fn parse(text: &str, currency: Currency) -> Option<Self> {
        let digit_count = usize::from(currency.exponent()?);
        let number = NUMBER.get_regex().find(text)?;
        if text[..number.start()].trim() == "-" {
            return None;
        }
        let (integer, fraction) = split_number(number.as_str(), currency)?;
        let (minor_digits, excess_digits) = fraction.split_at(fraction.len().min(digit_count));
        if digit_count == 0 && excess_digits.contains(|digit| digit != '0') {
            return None;
        }
        let truncated: i64 = format!("{integer}{minor_digits:0<digit_count$}")
            .parse()
            .ok()?;
        let amount = truncated.checked_add(i64::from(excess_digits >= "5"))?;
        (1..=MAX_AMOUNT)
            .contains(&amount)
            .then_some(Self { amount, currency })
    }

    /// Like `parse`, but rejects excess decimals: a displayed `$19.990` is in pesos, not US dollars.
    pub fn parse_displayed(number: &str, currency: Currency) -> Option<Self> {
        let (_, fraction) = split_number(number, currency)?;
        let max_digit_count = usize::from(currency.exponent()?).max(2);
        Self::parse(number, currency).filter(|_| fraction.len() <= max_digit_count)
    }
}

/// Splits `number` into its integer and fraction digits. Irregular groups, as in a date, give `None`.
fn split_number(number: &str, currency: Currency) -> Option<(String, &str)> {
    let (integer, fraction) = match number.rfind(['.', ',']) {
        Some(index) if is_decimal_separator(number, index, currency) => {
            (&number[..index], &number[index + 1..])
        }
        _ => (number, ""),
    };
    let groups: Vec<&str> = integer
        .split(|character: char| !character.is_ascii_digit())
        .collect();
    let is_regular = match groups.as_slice() {
        [_, middle @ .., last] => {
            last.len() == 3 && middle.iter().all(|group| matches!(group.len(), 2 | 3))
        }
        _ => true,
    };
    is_regular.then(|| (groups.concat(), fraction))
}

/// Whether the last separator of `number`, at `index`, starts the fraction.
fn is_decimal_separator(number: &str, index: usize, currency: Currency) -> bool {
    let (integer, separator, fraction) = (
        &number[..index],
        &number[index..=index],
        &number[index + 1..],
    );
    if integer.contains(separator) {
        return false;
    }
    let can_be_grouping = fraction.len() == 3 && integer.len() <= 3 && integer != "0";
    !can_be_grouping
        || currency.exponent() == Some(3)
        || (separator == "." && DECIMAL_POINT_CURRENCIES.contains(&currency))
}

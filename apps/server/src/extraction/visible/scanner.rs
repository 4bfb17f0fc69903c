//! Finds every amount of money in the page's text.

use std::ops::Range;

use iso_currency::Currency;

use crate::extraction::amount::{NUMBER, Price};
use crate::extraction::currency::CurrencyHints;
use crate::extraction::text::Pattern;

const MAX_NUMBER_COUNT: usize = 20_000;

/// `,-` after a whole amount.
static ZERO_FRACTION: Pattern = Pattern::new(r"^[.,]\x20?[-–—]{1,2}");
/// The cents of `19€99`.
static EURO_FRACTION: Pattern = Pattern::new(r"^\x20?€([0-9]{2})(?:$|[^0-9.,])");

pub struct PrintedAmount {
    pub price: Price,
    /// Covers the number and its symbol.
    pub range: Range<usize>,
    pub number_offset: usize,
    pub has_symbol: bool,
}

/// Returns the numbers with a currency symbol, and those without one for which `is_price_element` holds.
pub fn scan_amounts(
    text: &str,
    hints: &CurrencyHints,
    is_price_element: impl Fn(Range<usize>) -> bool,
) -> Vec<PrintedAmount> {
    let mut amounts: Vec<PrintedAmount> = Vec::new();
    for number in NUMBER.get_regex().find_iter(text).take(MAX_NUMBER_COUNT) {
        let previous_end = amounts.last().map_or(0, |amount| amount.range.end);
        if number.start() < previous_end {
            continue;
        }
        let mut digits = number.as_str().to_owned();
        let mut range = number.range();
        range.end += ZERO_FRACTION
            .get_regex()
            .find(&text[range.end..])
            .map_or(0, |dash| dash.len());

        let prefix = match_prefix(&text[previous_end..range.start], hints);
        let euro_cents = EURO_FRACTION
            .get_regex()
            .captures(&text[range.end..])
            .and_then(|found| found.get(1));
        let symbol_currency = if let (None, Some(cents)) = (prefix, euro_cents) {
            digits = format!("{digits},{}", cents.as_str());
            range.end += cents.end();
            Some(Currency::EUR)
        } else {
            let suffix = match_suffix(&text[range.end..], hints, prefix.is_some());
            range.start -= prefix.map_or(0, |(_, length)| length);
            range.end += suffix.map_or(0, |(_, length)| length);
            suffix.or(prefix).map(|(currency, _)| currency)
        };

        let currency = symbol_currency.or_else(|| {
            hints
                .get_most_likely()
                .filter(|_| is_price_element(range.clone()))
        });
        if let Some(price) = currency.and_then(|currency| Price::parse_displayed(&digits, currency))
        {
            amounts.push(PrintedAmount {
                price,
                range,
                number_offset: number.start(),
                has_symbol: symbol_currency.is_some(),
            });
        }
    }
    amounts
}

/// The symbol at the end of `before`, and its length with the space after it. `CAD $` is one symbol.
fn match_prefix(before: &str, hints: &CurrencyHints) -> Option<(Currency, usize)> {
    let trimmed = before.trim_end_matches(' ');
    let (currency, length) = hints.match_end(trimmed)?;
    let rest = &trimmed[..trimmed.len() - length];
    let qualified_text = rest.trim_end_matches(' ');
    let qualifier = qualified_text
        .rsplit([' ', '\n', '('])
        .next()
        .unwrap_or_default();
    // The article in "a $5 coupon" is not the `A` of the Australian dollar.
    let is_qualifier = trimmed.ends_with('$')
        && !qualifier.is_empty()
        && qualifier.bytes().all(|byte| byte.is_ascii_uppercase());
    let qualified_currency = [qualifier, &format!("{qualifier}$")]
        .into_iter()
        .filter(|symbol| is_qualifier && symbol.len() > 1)
        .find_map(|symbol| hints.resolve_symbol(symbol));
    Some(match qualified_currency {
        Some(currency) => (
            currency,
            before.len() - qualified_text.len() + qualifier.len(),
        ),
        None => (currency, before.len() - rest.len()),
    })
}

/// The symbol at the start of `after`, and its length with the space before it.
fn match_suffix(after: &str, hints: &CurrencyHints, has_prefix: bool) -> Option<(Currency, usize)> {
    let trimmed = after.trim_start_matches(' ');
    let (currency, length) = hints.match_start(trimmed)?;
    let rest = &trimmed[length..];
    let following = if has_prefix {
        rest.trim_start_matches(' ')
    } else {
        rest
    };
    let is_next_prefix = following.starts_with(|character: char| character.is_ascii_digit());
    (!is_next_prefix).then_some((currency, after.len() - rest.len()))
}

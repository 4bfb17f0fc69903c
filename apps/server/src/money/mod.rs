//! Amounts in ISO 4217 minor units: formatting, and parsing of typed text.

mod format;
mod number_style;
mod parse;

pub use format::{format_amount, format_stored_amount, get_currency_symbol};
pub use iso_currency::Currency;
pub use number_style::NumberStyle;
pub use parse::{AmountError, parse_amount};

/// The largest amount that the API stores, in minor units.
pub const MAX_AMOUNT: i64 = 1_000_000_000_000;

/// Returns the currency of a code that was validated before it was stored. A code that ISO 4217
/// has since withdrawn maps to `XXX`, "no currency".
pub fn get_stored_currency(code: &str) -> Currency {
    Currency::from_code(code).unwrap_or(Currency::XXX)
}

/// Digits after the decimal separator. ISO 4217 gives none for metals and test codes.
fn get_fraction_digits(currency: Currency) -> usize {
    currency.exponent().map_or(0, usize::from)
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::sample::select;
    use proptest::test_runner::RngSeed;

    use super::*;

    const CURRENCY_CODES: &[&str] = &["USD", "EUR", "JPY", "CHF", "KWD", "HUF", "BRL", "CAD"];
    const STYLES: &[NumberStyle] = &[
        NumberStyle::CommaGroups,
        NumberStyle::PointGroups,
        NumberStyle::SpaceGroups,
        NumberStyle::ApostropheGroups,
    ];

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(4217), ..Default::default() })]

        #[test]
        fn a_formatted_amount_parses_to_itself(
            amount in prop_oneof![0..10_000_000_i64, 0..=MAX_AMOUNT],
            code in select(CURRENCY_CODES),
            style in select(STYLES),
        ) {
            let currency = Currency::from_code(code).unwrap();
            let text = format_amount(amount, currency, style);
            prop_assert_eq!(parse_amount(&text, currency, style), Ok(amount));
        }

        #[test]
        fn two_decimals_parse_with_either_separator_in_every_style(
            amount in 0..MAX_AMOUNT,
            separator in select(&['.', ','][..]),
            style in select(STYLES),
        ) {
            let text = format!("{}{separator}{:02}", amount / 100, amount % 100);
            prop_assert_eq!(parse_amount(&text, Currency::EUR, style), Ok(amount));
        }

        #[test]
        fn arbitrary_text_is_refused_or_within_range(
            text in "[0-9.,' €a\u{202f}-]{0,30}",
            style in select(STYLES),
        ) {
            if let Ok(amount) = parse_amount(&text, Currency::EUR, style) {
                prop_assert!((0..=MAX_AMOUNT).contains(&amount));
            }
        }
    }
}

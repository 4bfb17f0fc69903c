use super::{Currency, MAX_AMOUNT, NumberStyle, get_currency_symbol, get_fraction_digits};

#[derive(Clone, Copy, Debug, Eq, PartialEq, thiserror::Error)]
pub enum AmountError {
    #[error("amount is not a non-negative number in the expected currency")]
    Malformed,
    #[error("amount has a separator that may be a decimal or a group separator")]
    Ambiguous,
    #[error("amount has more fraction digits than the currency")]
    TooPrecise,
    #[error("amount exceeds {MAX_AMOUNT} minor units")]
    TooLarge,
}

/// Parses `text` such as `19,99` or `CHF 2'450.50` into minor units of `currency`.
/// `style` is consulted only for a single separator before exactly three digits.
pub fn parse_amount(
    text: &str,
    currency: Currency,
    style: NumberStyle,
) -> Result<i64, AmountError> {
    let number = strip_currency(text, currency)?;
    let fraction_digits = get_fraction_digits(currency);
    let (integer, fraction) = split_fraction(number, fraction_digits, style)?;
    if !fraction.chars().all(|digit| digit.is_ascii_digit()) {
        return Err(AmountError::Malformed);
    }
    let integer = join_groups(integer)?;
    let fraction = fraction.trim_end_matches('0');
    if fraction.len() > fraction_digits {
        return Err(AmountError::TooPrecise);
    }
    format!("0{integer}{fraction:0<fraction_digits$}")
        .parse()
        .ok()
        .filter(|amount| *amount <= MAX_AMOUNT)
        .ok_or(AmountError::TooLarge)
}

/// Removes the currency's code or symbol from either end. Any other affix, a sign included,
/// would change the meaning of the number and is refused.
fn strip_currency(text: &str, currency: Currency) -> Result<&str, AmountError> {
    let is_numeric = |character: char| matches!(character, '0'..='9' | '.' | ',');
    let last_digit = text.rfind(|character: char| character.is_ascii_digit());
    let (Some(start), Some(end)) = (text.find(is_numeric), last_digit) else {
        return Err(AmountError::Malformed);
    };
    let local_symbol = currency.symbol().to_string();
    let symbol = get_currency_symbol(currency);
    let allowed_affixes = ["", currency.code(), symbol, &local_symbol];
    let is_allowed = |affix: &str| {
        let affix = affix.trim().trim_end_matches('.');
        allowed_affixes
            .iter()
            .any(|allowed| allowed.eq_ignore_ascii_case(affix))
    };
    if is_allowed(&text[..start]) && is_allowed(&text[end + 1..]) {
        Ok(&text[start..=end])
    } else {
        Err(AmountError::Malformed)
    }
}

/// Splits `number` at its decimal separator. The fraction is empty if there is none.
fn split_fraction(
    number: &str,
    fraction_digits: usize,
    style: NumberStyle,
) -> Result<(&str, &str), AmountError> {
    let Some((index, separator)) = number.char_indices().rfind(|(_, c)| matches!(c, '.' | ','))
    else {
        return Ok((number, ""));
    };
    let (head, tail) = (&number[..index], &number[index + 1..]);
    if head.contains(separator) {
        return Ok((number, ""));
    }
    let may_be_group_separator =
        tail.len() == 3 && matches!(head.parse(), Ok(1..=999_u16)) && !head.starts_with('0');
    if !may_be_group_separator {
        return Ok((head, tail));
    }
    if fraction_digits == 0 || separator != style.decimal_separator() {
        let is_foreign_decimal = fraction_digits >= 3 && separator != style.group_separator();
        return if is_foreign_decimal {
            Err(AmountError::Ambiguous)
        } else {
            Ok((number, ""))
        };
    }
    if fraction_digits >= 3 {
        Ok((head, tail))
    } else {
        Err(AmountError::Ambiguous)
    }
}

/// Returns the digits of `integer` after checking its grouping. Inner groups of two digits are
/// valid in Indian notation.
fn join_groups(integer: &str) -> Result<String, AmountError> {
    let is_separator = |c: char| c.is_whitespace() || matches!(c, '.' | ',' | '\'' | '’');
    let groups: Vec<&str> = integer.split(is_separator).collect();
    let has_valid_groups = match groups.as_slice() {
        [first, inner @ .., last] => {
            (1..=3).contains(&first.len())
                && inner.iter().all(|group| (2..=3).contains(&group.len()))
                && last.len() == 3
        }
        _ => true,
    };
    let digits = groups.concat();
    if has_valid_groups && digits.chars().all(|digit| digit.is_ascii_digit()) {
        Ok(digits)
    } else {
        Err(AmountError::Malformed)
    }
}

#[cfg(test)]
mod tests {
    use super::AmountError::*;
    use super::NumberStyle::*;
    use super::*;

    #[test]
    fn amounts_are_read_as_people_type_them() {
        for (text, currency, expected) in [
            ("19.99", Currency::USD, 1999),
            ("19,99", Currency::USD, 1999),
            (" $ .5 ", Currency::USD, 50),
            ("1800", Currency::JPY, 1800),
            ("1.800", Currency::JPY, 1800),
            ("1 249,90 €", Currency::EUR, 124_990),
            ("1\u{a0}249,90\u{a0}€", Currency::EUR, 124_990),
            ("1\u{202f}249,90\u{202f}€", Currency::EUR, 124_990),
            ("1.249,90 eur", Currency::EUR, 124_990),
            ("CHF 2'450.50", Currency::CHF, 245_050),
            ("₹1,24,990", Currency::INR, 12_499_000),
            ("250 kr.", Currency::SEK, 25_000),
        ] {
            let amount = parse_amount(text, currency, CommaGroups);
            assert_eq!(amount, Ok(expected), "{text}");
        }
    }

    #[test]
    fn locale_and_currency_decide_a_separator_before_three_digits() {
        for (text, currency, style, expected) in [
            ("1,249", Currency::EUR, CommaGroups, Ok(124_900)),
            ("1.249", Currency::EUR, PointGroups, Ok(124_900)),
            ("1.249", Currency::EUR, CommaGroups, Err(Ambiguous)),
            ("1.249", Currency::KWD, CommaGroups, Ok(1249)),
            ("1,249", Currency::KWD, CommaGroups, Ok(1_249_000)),
            ("1.249", Currency::KWD, SpaceGroups, Err(Ambiguous)),
        ] {
            assert_eq!(parse_amount(text, currency, style), expected, "{text}");
        }
    }

    #[test]
    fn text_that_is_no_amount_of_the_currency_is_refused() {
        for text in ["", "-1", "5k", "£20", "1e3", "12 34", "1,2,3", "10-20"] {
            let amount = parse_amount(text, Currency::EUR, CommaGroups);
            assert_eq!(amount, Err(Malformed), "{text}");
        }
    }

    #[test]
    fn a_fraction_of_a_minor_unit_is_refused() {
        let amount = parse_amount("0.5", Currency::JPY, CommaGroups);
        assert_eq!(amount, Err(TooPrecise));
    }

    #[test]
    fn an_amount_above_the_maximum_is_refused() {
        let amount = parse_amount(&"9".repeat(30), Currency::EUR, CommaGroups);
        assert_eq!(amount, Err(TooLarge));
    }
}

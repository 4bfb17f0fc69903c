use super::{Currency, NumberStyle, get_fraction_digits, get_stored_currency};

/// Returns a symbol that readers in any country attribute to `currency`, or else its code.
pub fn get_currency_symbol(currency: Currency) -> &'static str {
    match currency {
        Currency::AUD => "A$",
        Currency::BRL => "R$",
        Currency::CAD => "CA$",
        Currency::CNY => "CN¥",
        Currency::EUR => "€",
        Currency::GBP => "£",
        Currency::HKD => "HK$",
        Currency::INR => "₹",
        Currency::JPY => "¥",
        Currency::KRW => "₩",
        Currency::MXN => "MX$",
        Currency::NZD => "NZ$",
        Currency::USD => "$",
        _ => currency.code(),
    }
}

/// Formats a non-negative `amount` of minor units. A fraction of zero is omitted.
pub fn format_amount(amount: i64, currency: Currency, style: NumberStyle) -> String {
    let number = format_number(amount, get_fraction_digits(currency), style);
    let symbol = get_currency_symbol(currency);
    if style.decimal_separator() == ',' {
        format!("{number}\u{a0}{symbol}")
    } else if symbol == currency.code() {
        format!("{symbol}\u{a0}{number}")
    } else {
        format!("{symbol}{number}")
    }
}

pub fn format_stored_amount(amount: i64, currency_code: &str, style: NumberStyle) -> String {
    format_amount(amount, get_stored_currency(currency_code), style)
}

fn format_number(amount: i64, fraction_digits: usize, style: NumberStyle) -> String {
    let digits = format!("{amount:0width$}", width = fraction_digits + 1);
    let (integer, fraction) = digits.split_at(digits.len() - fraction_digits);
    let mut number = String::new();
    for (index, digit) in integer.chars().enumerate() {
        if index > 0 && (integer.len() - index) % 3 == 0 {
            number.push(style.group_separator());
        }
        number.push(digit);
    }
    if fraction.chars().any(|digit| digit != '0') {
        number.push(style.decimal_separator());
        number.push_str(fraction);
    }
    number
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn fraction_digits_follow_iso_4217() {
        for (amount, currency, expected) in [
            (1999, Currency::USD, "$19.99"),
            (5, Currency::GBP, "£0.05"),
            (20000, Currency::EUR, "€200"),
            (4800, Currency::JPY, "¥4,800"),
            (129_950, Currency::HUF, "HUF\u{a0}1,299.50"),
            (1250, Currency::IQD, "IQD\u{a0}1.250"),
        ] {
            let text = format_amount(amount, currency, NumberStyle::CommaGroups);
            assert_eq!(text, expected);
        }
    }

    #[test]
    fn a_decimal_comma_puts_the_symbol_last() {
        let text = format_amount(4590, Currency::EUR, NumberStyle::PointGroups);
        assert_eq!(text, "45,90\u{a0}€");
    }
}

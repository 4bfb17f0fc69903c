use iso_currency::Currency;
use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use super::{assert_price, extract_at, format_price};
use crate::extraction::Price;

#[test]
fn reads_regional_number_formats() {
    for (printed, expected) in [
        ("$1,249.90", "124990 USD"),
        ("1.249,90 €", "124990 EUR"),
        ("1&nbsp;249,90&nbsp;zł", "124990 PLN"),
        ("1 299Kč", "129900 CZK"),
        ("1.249 €", "124900 EUR"),
        ("49,- €", "4900 EUR"),
        ("19€99", "1999 EUR"),
        ("CHF 2'450.50", "245050 CHF"),
        ("₹1,24,990", "12499000 INR"),
        ("3,980円", "3980 JPY"),
        ("KWD 12.500", "12500 KWD"),
        ("12,50 Eur", "1250 EUR"),
        ("350 гривень", "35000 UAH"),
        ("20 dollars", "2000 USD"),
        ("١٢٦ ر.س", "12600 SAR"),
    ] {
        assert_price(&format!("<p class=price>{printed}</p>"), expected);
    }
}

#[test]
fn rejects_zero_negative_oversized_and_irregular_numbers() {
    for text in [
        "0.00",
        "-5.00",
        "99999999999999999999",
        "10000000001",
        "12.03.2027",
        "free",
    ] {
        assert_eq!(Price::parse(text, Currency::EUR), None, "text: {text}");
    }
}

#[test]
fn rounds_excess_decimals_to_the_minor_unit() {
    assert_eq!(
        Price::parse("19.989999", Currency::EUR).unwrap().amount,
        1999
    );
}

#[test]
fn resolves_an_ambiguous_symbol_by_domain_path_and_language() {
    for (url, language, printed, expected) in [
        ("https://shop.example/mug", "en", "$20", "2000 USD"),
        ("https://shop.com.au/mug", "en-US", "$20", "2000 AUD"),
        ("https://shop.cl/mug", "es", "$19.990", "19990 CLP"),
        ("https://shop.example/mug", "es", "$19.990", "none"),
        ("https://shop.example/mug", "en", "a $20 mug", "2000 USD"),
        ("https://shop.co/mug", "en", "$20", "2000 USD"),
        ("https://shop.example/en-ca/mug", "en", "$20", "2000 CAD"),
        ("https://shop.example/mug", "en-NZ", "$20", "2000 NZD"),
        ("https://shop.example/mug", "da", "20 kr.", "2000 DKK"),
        ("https://shop.example/mug", "en", "20 kr", "none"),
        ("https://shop.ca/mug", "en", "US $20", "2000 USD"),
        ("https://shop.example/mug", "en", "$20 CAD", "2000 CAD"),
        ("https://shop.co.uk/mug", "en", "20.00", "2000 GBP"),
    ] {
        let html = format!("<html lang={language}><h1>Mug</h1><p class=price>{printed}</p>");
        assert_eq!(
            format_price(&extract_at(url, &html)),
            expected,
            "{url} {language} {printed}"
        );
    }
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

    #[test]
    fn reads_back_any_grouped_amount(
        thousands in 1..1000_i64,
        units in 0..1000_i64,
        cents in 0..100_i64,
        (group, decimal) in prop::sample::select(vec![(',', '.'), ('.', ','), (' ', ','), ('\'', '.')]),
    ) {
        let text = format!("{thousands}{group}{units:03}{decimal}{cents:02}");
        let amount = Price::parse(&text, Currency::EUR).map(|price| price.amount);
        prop_assert_eq!(amount, Some((thousands * 1000 + units) * 100 + cents));
    }

    #[test]
    fn extracts_only_positive_amounts_from_arbitrary_markup(
        html in "(<h1>|</h1>|<sup>|</sup>|<b class=price>|</b>|<p>|[0-9]{1,3}|[.,’ $€元é:-]|zł|US){0,30}",
    ) {
        let price = extract_at("https://shop.de/mug", &html).price;
        prop_assert!(price.is_none_or(|price| price.amount > 0));
    }
}

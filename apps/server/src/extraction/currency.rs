//! Resolves a printed currency symbol with the help of the page's domain and language.

use std::collections::HashMap;
use std::sync::LazyLock;

use iso_currency::Country;
use iso_currency::Currency::{self, *};
use url::Url;

/// Space-separated lowercase symbols, and the currencies that they can mean. The first is the default.
#[rustfmt::skip]
const SYMBOL_TABLE: &[(&str, &[Currency])] = &[
    ("$ ＄ dollars", &[USD, CAD, AUD, NZD, SGD, HKD, TWD, MXN, ARS, CLP, COP, UYU, DOP, BRL]),
    ("€ eur euro euros евро ευρώ", &[EUR]), ("£ ￡", &[GBP, EGP]), ("¥ ￥", &[JPY, CNY]), ("元 圓", &[CNY, TWD, HKD]),
    ("us$ u$s usd", &[USD]), ("c$ ca$ cdn$ can$", &[CAD]), ("a$ au$", &[AUD]), ("nz$", &[NZD]),
    ("s$ sg$", &[SGD]), ("hk$", &[HKD]), ("nt$ ntd", &[TWD]), ("mx$", &[MXN]), ("r$ reais", &[BRL]),
    ("kr kr. :- kronor kroner", &[SEK, NOK, DKK, ISK]), ("fr. sfr.", &[CHF]), ("zł zl złotych", &[PLN]), ("kč korun", &[CZK]),
    ("ft forint", &[HUF]), ("lei ron", &[RON, MDL]), ("kn", &[HRK]), ("лв лв. лева", &[BGN]), ("km", &[BAM]),
    ("din din. дин дин.", &[RSD]), ("ден ден.", &[MKD]), ("₴ грн грн. гривень", &[UAH]), ("₸ тг тг. тенге", &[KZT]),
    ("₽ руб руб. рубль рубля рублей р р. rur", &[RUB, BYN]), ("₺ tl lira", &[TRY]), ("₾", &[GEL]), ("₼", &[AZN]),
    ("₹ रु", &[INR]), ("rs rs. ₨", &[INR, PKR, LKR, NPR]), ("৳ tk tk.", &[BDT]), ("円 yen", &[JPY]),
    ("₩ 원", &[KRW]), ("฿ บาท", &[THB]), ("₫ đ vnđ đồng", &[VND]), ("rp rp.", &[IDR]), ("rm", &[MYR]),
    ("₱", &[PHP]), ("₪ ש\"ח ש״ח", &[ILS]), ("ر.س ر.س. ريال sr", &[SAR, QAR, OMR]), ("د.إ درهم dh dhs", &[AED, MAD]),
    ("د.ك kd", &[KWD]), ("ج.م جنيه", &[EGP]), ("₦", &[NGN]), ("ksh", &[KES]), ("r", &[ZAR]),
    ("s/ s/. soles", &[PEN]), ("rmb", &[CNY]), ("֏ դր.", &[AMD]), ("сум so'm", &[UZS]), ("сом", &[KGS]),
    ("₡", &[CRC]), ("₲", &[PYG]), ("rd$", &[DOP]), ("د.ت", &[TND]), ("دج د.ج", &[DZD]), ("ر.ق", &[QAR]),
];

/// Symbols that are also words or units. They count only on a page with a hint of their currency.
const REGIONAL_SYMBOLS: [&str; 16] = [
    "kr", "kr.", ":-", "fr.", "ft", "kn", "km", "din", "din.", "r", "rm", "sr", "dh", "kd", "tk",
    "s/",
];
/// ISO 4217 codes that are also words or abbreviations, with the same restriction.
const REGIONAL_CODES: [Currency; 14] = [
    ALL, AMD, BOB, CUP, GEL, MAD, MOP, PEN, PHP, SOS, TOP, TRY, SSP, SLE,
];

/// Country-code domains that are sold for generic use.
const GENERIC_DOMAINS: [&str; 12] = [
    "ai", "cc", "co", "fm", "gg", "io", "ly", "me", "nu", "so", "to", "tv",
];

#[rustfmt::skip]
const LANGUAGE_TABLE: &[(&str, Currency)] = &[
    ("de fr it nl fi el sk sl et lv lt", EUR), ("pl", PLN), ("cs", CZK), ("hu", HUF), ("ro", RON),
    ("sv", SEK), ("da", DKK), ("no nb nn", NOK), ("ru", RUB), ("uk", UAH), ("tr", TRY), ("ja", JPY),
    ("ko", KRW), ("th", THB), ("vi", VND), ("id", IDR), ("he", ILS),
];

const MAX_SYMBOL_CHARS: usize = 7;

static CURRENCIES_BY_SYMBOL: LazyLock<HashMap<&str, &[Currency]>> = LazyLock::new(|| {
    SYMBOL_TABLE
        .iter()
        .flat_map(|&(symbols, currencies)| {
            symbols.split(' ').map(move |symbol| (symbol, currencies))
        })
        .collect()
});

/// The currencies that a page is likely to use, most likely first.
pub struct CurrencyHints(Vec<Currency>);

impl CurrencyHints {
    pub fn collect(declared_codes: &[&str], url: &Url, locales: &[&str]) -> Self {
        let declared = declared_codes.iter().find_map(|code| parse_code(code));
        let path_locale = url.path_segments().and_then(|mut segments| segments.next());
        let regions = get_domain_region(url)
            .into_iter()
            .chain(
                path_locale
                    .filter(|segment| segment.len() == 5)
                    .and_then(get_locale_region),
            )
            .chain(
                locales
                    .iter()
                    .filter_map(|locale| get_locale_region(locale)),
            );
        let regional = regions
            .filter_map(|region| region.to_uppercase().parse::<Country>().ok())
            .flat_map(|country| {
                let mut currencies = Currency::from_country(country);
                currencies.sort_by_key(|currency| !currency.flags().is_empty());
                currencies
            });
        let linguistic = locales
            .iter()
            .filter_map(|locale| get_language_currency(locale));
        Self(
            declared
                .into_iter()
                .chain(regional)
                .chain(linguistic)
                .collect(),
        )
    }

    pub fn get_most_likely(&self) -> Option<Currency> {
        self.0.first().copied()
    }

    /// Resolves `symbol`, which is a whole symbol or an uppercase ISO 4217 code.
    pub fn resolve_symbol(&self, symbol: &str) -> Option<Currency> {
        if let Some(currency) = Currency::from_code(symbol) {
            let is_plausible = !REGIONAL_CODES.contains(&currency) || self.0.contains(&currency);
            return (is_plausible && !currency.is_special()).then_some(currency);
        }
        let symbol = symbol.to_lowercase();
        let currencies = CURRENCIES_BY_SYMBOL.get(symbol.as_str())?;
        let hinted = self.0.iter().find(|hint| currencies.contains(hint));
        let default = currencies
            .first()
            .filter(|_| !REGIONAL_SYMBOLS.contains(&symbol.as_str()));
        hinted.or(default).copied()
    }

    /// The currency whose symbol starts `text`, and the symbol's length in bytes.
    pub fn match_start(&self, text: &str) -> Option<(Currency, usize)> {
        let ends = text
            .char_indices()
            .map(|(index, character)| index + character.len_utf8());
        ends.take(MAX_SYMBOL_CHARS)
            .filter(|&end| !is_inside_word(text, end))
            .filter_map(|end| Some((self.resolve_symbol(&text[..end])?, end)))
            .last()
    }

    /// The currency whose symbol ends `text`, and the symbol's length in bytes.
    pub fn match_end(&self, text: &str) -> Option<(Currency, usize)> {
        let starts = text.char_indices().rev().map(|(index, _)| index);
        starts
            .take(MAX_SYMBOL_CHARS)
            .filter(|&start| !is_inside_word(text, start))
            .filter_map(|start| Some((self.resolve_symbol(&text[start..])?, text.len() - start)))
            .last()
    }
}

/// Reads the value of a currency property, in any letter case.
pub fn parse_code(code: &str) -> Option<Currency> {
    Currency::from_code(&code.trim().to_uppercase()).filter(|currency| !currency.is_special())
}

/// Only cased letters form words here, because Chinese and Japanese put no space around a symbol.
fn is_inside_word(text: &str, index: usize) -> bool {
    let is_cased = |character: char| character.is_lowercase() || character.is_uppercase();
    text[..index].ends_with(is_cased) && text[index..].starts_with(is_cased)
}

fn get_domain_region(url: &Url) -> Option<&str> {
    match url.domain()?.rsplit_once('.')? {
        (_, "uk") => Some("gb"),
        (name, suffix) if GENERIC_DOMAINS.contains(&suffix) && !name.ends_with(".com") => None,
        (_, suffix) => Some(suffix),
    }
}

fn get_locale_region(locale: &str) -> Option<&str> {
    locale.rsplit_once(['-', '_']).map(|(_, region)| region)
}

fn get_language_currency(locale: &str) -> Option<Currency> {
    let language = locale.split(['-', '_']).next()?.to_lowercase();
    LANGUAGE_TABLE
        .iter()
        .find(|(languages, _)| languages.split(' ').any(|known| known == language))
        .map(|&(_, currency)| currency)
}

/// Whether `symbol` is the code of `currency` or one of its printed symbols.
pub fn is_symbol_of(symbol: &str, currency: Currency) -> bool {
    parse_code(symbol).or_else(|| CurrencyHints(vec![currency]).resolve_symbol(symbol))
        == Some(currency)
}

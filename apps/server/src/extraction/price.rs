//! Chooses one price from those that a page declares and those that it shows.

use super::Page;
use super::amount::Price;
use super::currency::{CurrencyHints, parse_code};
use super::structured::DeclaredPrice;
use super::visible::{self, CONFIDENT_SCORE, Exclusion, MIN_SCORE, TAX_FACTORS, VisiblePrice};

pub fn select_price(page: &Page) -> Option<Price> {
    let meta_prices = page.meta_tags.get_prices();
    let declarations: Vec<&DeclaredPrice> =
        page.structured.prices.iter().chain(&meta_prices).collect();
    let hints = collect_currency_hints(page, &declarations);
    if let Some(shop) = page.shop {
        return shop
            .read_price_texts(page.document)
            .find_map(|text| parse_printed_price(&text, &hints));
    }

    let visible_prices = visible::read_prices(page, &hints);
    let best_visible = find_best_visible(&visible_prices);
    let declared_prices: Vec<Price> = declarations
        .iter()
        .filter_map(|declaration| parse_declaration(declaration, &hints, best_visible))
        .collect();
    if page.structured.is_variant_selected && !declared_prices.is_empty() {
        return declared_prices.first().copied();
    }
    // Which of a trade shop's two prices applies depends on the buyer.
    if declared_prices.is_empty() && best_visible.is_some_and(|best| best.follows_net_price) {
        return None;
    }
    reconcile_prices(&declared_prices, &visible_prices, best_visible)
}

fn reconcile_prices(
    declared_prices: &[Price],
    visible_prices: &[VisiblePrice],
    best_visible: Option<&VisiblePrice>,
) -> Option<Price> {
    let is_shown_as = |price: Price, exclusion: Option<Exclusion>| {
        visible_prices
            .iter()
            .any(|visible| visible.price == price && visible.exclusion == exclusion)
    };
    let first_shown = declared_prices
        .iter()
        .copied()
        .find(|price| is_shown_as(*price, None));
    let first_declared = declared_prices.first().copied();
    let Some(best) = best_visible else {
        return first_shown.or(first_declared);
    };
    if declared_prices.contains(&best.price) {
        return Some(best.price);
    }
    let is_replaced = |declared: Price| {
        let is_reduced = is_shown_as(declared, Some(Exclusion::CrossedOut))
            && best.price.amount < declared.amount;
        let is_absent = visible_prices
            .iter()
            .all(|visible| visible.price != declared);
        is_reduced
            || (is_absent && best.score >= CONFIDENT_SCORE && is_misstatement(declared, best.price))
    };
    first_shown
        .or(first_declared.filter(|price| !is_replaced(*price)))
        .or(Some(best.price))
}

/// Whether `declared` can be `shown` in minor units, without tax or before a reduction.
fn is_misstatement(declared: Price, shown: Price) -> bool {
    let ratio = shown.amount as f64 / declared.amount as f64;
    let is_rescaled = declared.amount == 100 * shown.amount;
    declared.currency == shown.currency
        && (is_rescaled || (0.5..0.96).contains(&ratio) || TAX_FACTORS.contains(&ratio))
}

/// The first of the amounts with the highest score, if that score is sufficient.
fn find_best_visible(visible_prices: &[VisiblePrice]) -> Option<&VisiblePrice> {
    visible_prices
        .iter()
        .filter(|visible| visible.exclusion.is_none() && visible.score >= MIN_SCORE)
        .min_by(|left, right| right.score.total_cmp(&left.score))
}

fn collect_currency_hints(page: &Page, declarations: &[&DeclaredPrice]) -> CurrencyHints {
    let codes: Vec<&str> = declarations
        .iter()
        .filter_map(|declaration| declaration.currency.as_deref())
        .chain(page.meta_tags.get_currency_code())
        .collect();
    let language = page.document.root_element().attr("lang");
    let locales: Vec<&str> = language
        .into_iter()
        .chain(page.meta_tags.get_content("og:locale"))
        .collect();
    CurrencyHints::collect(&codes, page.url, &locales)
}

/// The currency comes from the declaration, a symbol in its amount, the visible price or the hints.
fn parse_declaration(
    declaration: &DeclaredPrice,
    hints: &CurrencyHints,
    best_visible: Option<&VisiblePrice>,
) -> Option<Price> {
    let currency = declaration
        .currency
        .as_deref()
        .and_then(|code| parse_code(code).or_else(|| hints.resolve_symbol(code)))
        .or_else(|| parse_printed_price(&declaration.amount, hints).map(|price| price.currency))
        .or(best_visible.map(|visible| visible.price.currency))
        .or_else(|| hints.get_most_likely())?;
    Price::parse(&declaration.amount, currency)
}

fn parse_printed_price(text: &str, hints: &CurrencyHints) -> Option<Price> {
    visible::scan_amounts(text, hints, |_| false)
        .first()
        .map(|amount| amount.price)
}

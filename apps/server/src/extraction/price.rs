//! Chooses one price from those that a page declares, shows and embeds in its scripts.

use std::ops::Range;

use super::amount::Price;
use super::currency::{CurrencyHints, parse_code};
use super::structured::{DeclaredPrice, read_state_prices};
use super::visible::{self, Exclusion, VisiblePrice};
use super::{Page, scripts};

/// The score that a visible amount needs if a script confirms it.
const MIN_CONFIRMED_SCORE: f32 = -1.0;
/// The score that a visible amount needs without confirmation.
const MIN_SCORE: f32 = 1.0;
/// The score at which a visible amount can contradict a declared price.
const CONFIDENT_SCORE: f32 = 3.5;
/// The lead over every other amount that an amount below `CONFIDENT_SCORE` needs.
const MIN_SCORE_LEAD: f32 = 0.75;
/// The lead over a displayed declared price at which another amount contradicts it.
const CONFLICT_SCORE_LEAD: f32 = 2.5;
/// The ratios of a displayed price to one that is declared before a reduction.
const REDUCED_RATIOS: Range<f64> = 0.4..1.0;
/// The usual rates of value-added tax, in percent.
#[rustfmt::skip]
const TAX_RATES: [f64; 22] = [
    4.0, 5.0, 5.5, 6.0, 7.0, 7.7, 8.0, 8.1, 9.0, 10.0, 15.0, 16.0, 17.0, 18.0, 19.0, 20.0, 21.0, 22.0,
    23.0, 24.0, 25.0, 27.0,
];

pub fn select_price(page: &Page) -> Option<Price> {
    let declarations = collect_declarations(page);
    let hints = collect_currency_hints(page, &declarations);
    if let Some(shop) = page.shop {
        let price = shop
            .read_price_texts(page)
            .find_map(|text| parse_printed_price(text, &hints));
        if price.is_some() || !shop.uses_general_rules {
            return price;
        }
    }

    let visible_prices = visible::read_prices(page, &hints);
    let best_visible = find_best_visible(&visible_prices);
    let parse_declarations = |declarations: &[DeclaredPrice]| -> Vec<Price> {
        declarations
            .iter()
            .filter_map(|declaration| parse_declaration(declaration, &hints, best_visible))
            .collect()
    };
    let declared_prices = parse_declarations(&declarations);
    if let Some(&first) = declared_prices.first() {
        return match best_visible {
            _ if page.structured.is_variant_selected => Some(first),
            Some(best) => reconcile_prices(&declared_prices, &visible_prices, best)
                .or_else(|| scripts::has_price(page.document, first).then_some(first)),
            None => Some(first),
        };
    }
    if let Some(best) = best_visible
        && (is_unambiguous(best, &visible_prices) || scripts::has_price(page.document, best.price))
    {
        return Some(best.price);
    }
    if let Some(declaration) = scripts::read_platform_price(page.document, page.url) {
        return parse_declaration(&declaration, &hints, best_visible);
    }
    let state_prices = parse_declarations(&read_state_prices(page));
    let first = *state_prices.first()?;
    let is_unanimous = state_prices.iter().all(|price| *price == first);
    (is_unanimous && !is_shown_as(&visible_prices, first, Exclusion::CrossedOut)).then_some(first)
}

/// A sale price in the meta tags comes first, because schema.org data often keeps the regular price.
fn collect_declarations(page: &Page) -> Vec<DeclaredPrice> {
    page.meta_tags
        .get_sale_price()
        .filter(|_| !page.structured.is_variant_selected)
        .into_iter()
        .chain(page.structured.prices.iter().cloned())
        .chain(page.meta_tags.get_prices())
        .collect()
}

/// Returns `None` if the declared prices and `best` contradict each other.
fn reconcile_prices(
    declared_prices: &[Price],
    visible_prices: &[VisiblePrice],
    best: &VisiblePrice,
) -> Option<Price> {
    if declared_prices.contains(&best.price) {
        return Some(best.price);
    }
    let is_confident = best.score >= CONFIDENT_SCORE;
    let first_shown = declared_prices.iter().find_map(|price| {
        find_best_scored(visible_prices.iter().filter(|shown| shown.price == *price))
    });
    if let Some(shown) = first_shown {
        let is_conflict = is_confident && best.score - shown.score >= CONFLICT_SCORE_LEAD;
        return (!is_conflict).then_some(shown.price);
    }

    let declared = *declared_prices.first()?;
    let ratio = best.price.amount as f64 / declared.amount as f64;
    if is_shown_as(visible_prices, declared, Exclusion::CrossedOut) && ratio < 1.0 {
        return (best.score >= MIN_SCORE).then_some(best.price);
    }
    if is_rescaled(declared, best.price) {
        return Some(best.price);
    }
    let is_displayed = visible_prices.iter().any(|visible| {
        visible.price == declared && visible.exclusion != Some(Exclusion::RelatedProduct)
    });
    if is_displayed || !is_confident {
        return Some(declared);
    }
    let is_converted = declared.currency != best.price.currency;
    (is_converted || REDUCED_RATIOS.contains(&ratio) || is_net_of(declared, best.price))
        .then_some(best.price)
}

/// Whether `shown` is `declared` plus one of `TAX_RATES`, within a minor unit.
fn is_net_of(declared: Price, shown: Price) -> bool {
    TAX_RATES.iter().any(|rate| {
        (declared.amount as f64 * (1.0 + rate / 100.0) - shown.amount as f64).abs() <= 1.0
    })
}

/// Whether `declared` is `shown` in minor units, or with three decimals that were read as thousands.
fn is_rescaled(declared: Price, shown: Price) -> bool {
    [100, 1000]
        .iter()
        .any(|factor| declared.amount == factor * shown.amount)
}

fn is_shown_as(visible_prices: &[VisiblePrice], price: Price, exclusion: Exclusion) -> bool {
    visible_prices
        .iter()
        .any(|visible| visible.price == price && visible.exclusion == Some(exclusion))
}

fn find_best_visible(visible_prices: &[VisiblePrice]) -> Option<&VisiblePrice> {
    find_best_scored(visible_prices.iter()).filter(|best| best.score >= MIN_CONFIRMED_SCORE)
}

/// The first of the amounts with the highest score that no rule excludes.
fn find_best_scored<'a>(
    visible_prices: impl Iterator<Item = &'a VisiblePrice>,
) -> Option<&'a VisiblePrice> {
    visible_prices
        .filter(|visible| visible.exclusion.is_none())
        .min_by(|left, right| right.score.total_cmp(&left.score))
}

/// Whether the score of `best` is sufficient without a second source.
fn is_unambiguous(best: &VisiblePrice, visible_prices: &[VisiblePrice]) -> bool {
    let others = visible_prices
        .iter()
        .filter(|other| other.price != best.price);
    let has_lead =
        find_best_scored(others).is_none_or(|other| best.score - other.score >= MIN_SCORE_LEAD);
    best.score >= CONFIDENT_SCORE || (best.score >= MIN_SCORE && has_lead && !best.is_net)
}

fn collect_currency_hints(page: &Page, declarations: &[DeclaredPrice]) -> CurrencyHints {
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

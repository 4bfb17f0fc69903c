//! Reads the product's price from the JSON state that a client-rendered page embeds.

use serde_json_lenient::{Deserializer, Value as Json};

use super::DeclaredPrice;
use super::item::{Item, Value};
use super::json_ld::{MAX_TOTAL_BYTES, add_json};
use crate::extraction::text::{Pattern, fold_name};
use crate::extraction::{Page, scripts};

const MAX_VALUES_PER_SCRIPT: usize = 3;
const MAX_PRODUCT_COUNT: usize = 20;
const MIN_NAME_BYTES: usize = 6;

const NAME_KEYS: [&str; 4] = ["name", "title", "productname", "displayname"];
/// In order of precedence. Each holds an amount or an object with more of these keys.
#[rustfmt::skip]
const PRICE_KEYS: [&str; 13] = [
    "saleprice", "sale_price", "specialprice", "special_price", "finalprice", "final_price",
    "currentprice", "current_price", "sellingprice", "priceinfo", "pricing", "prices", "price",
];
/// Keys that count only inside the object of a price key.
const AMOUNT_KEYS: [&str; 5] = ["sale", "current", "formatted", "amount", "value"];
const CURRENCY_KEYS: [&str; 4] = ["currency", "currencycode", "currency_code", "currencyunit"];

/// An object that is the whole script, an assigned value or an argument.
static OBJECT_START: Pattern = Pattern::new(r#"(?:^|[=(]) \s* (\{) \s* ""#);
/// A whole number can be in major or minor units. `add_json` writes numbers with four decimals.
static WHOLE_NUMBER: Pattern = Pattern::new(r"^[0-9]+(\.0000)?$");

/// Returns the price of each object that has the name of the page's product.
pub fn read_state_prices(page: &Page) -> Vec<DeclaredPrice> {
    let headings = page.headings.iter().map(|heading| heading.text.as_str());
    let titles: Vec<String> = page
        .meta_tags
        .get_titles()
        .chain(headings)
        .map(fold_name)
        .collect();
    let mut prices = Vec::new();
    collect_prices(&read_items(page), &titles, &mut prices);
    prices
}

fn read_items(page: &Page) -> Item {
    let mut root = Item::default();
    let mut remaining_bytes = MAX_TOTAL_BYTES;
    for source in scripts::read_sources(page.document).filter(|source| source.contains("rice")) {
        let starts = OBJECT_START.get_regex().captures_iter(source);
        for start in starts
            .filter_map(|captures| captures.get(1))
            .take(MAX_VALUES_PER_SCRIPT)
        {
            let rest = &source[start.start()..];
            let rest = &rest[..rest.floor_char_boundary(remaining_bytes)];
            let mut values = Deserializer::from_str(rest).into_iter::<Json>();
            if let Some(Ok(json)) = values.next() {
                remaining_bytes -= values.byte_offset();
                add_json(&mut root, "state", json);
            }
        }
    }
    root
}

/// The recursion is bounded by the JSON parser's depth limit.
fn collect_prices(item: &Item, titles: &[String], prices: &mut Vec<DeclaredPrice>) {
    if prices.len() >= MAX_PRODUCT_COUNT {
        return;
    }
    if has_title(item, titles) {
        prices.extend(read_price(item, &[], None));
    }
    for (_, child) in item.get_children() {
        collect_prices(child, titles, prices);
    }
}

/// Whether the item's name starts one of the folded `titles` and is at least half of it.
fn has_title(item: &Item, titles: &[String]) -> bool {
    NAME_KEYS
        .iter()
        .filter_map(|key| item.get_text(key))
        .map(fold_name)
        .filter(|name| name.len() >= MIN_NAME_BYTES)
        .any(|name| {
            titles
                .iter()
                .any(|title| title.starts_with(&name) && 2 * name.len() >= title.len())
        })
}

/// Only the first price key counts, so that an unreadable sale price does not yield the regular one.
fn read_price(item: &Item, amount_keys: &[&str], currency: Option<&str>) -> Option<DeclaredPrice> {
    let currency = CURRENCY_KEYS
        .iter()
        .find_map(|key| item.get_text(key))
        .or(currency);
    let value = PRICE_KEYS
        .iter()
        .chain(amount_keys)
        .find_map(|key| item.get_values(key).next())?;
    match value {
        Value::Item(child) => read_price(child, &AMOUNT_KEYS, currency),
        Value::Text(amount) if WHOLE_NUMBER.is_match(amount) => item
            .get_text("pricestring")
            .map(|printed| DeclaredPrice::new(printed, currency)),
        Value::Text(amount) => Some(DeclaredPrice::new(amount, currency)),
    }
}

//! Finds prices in the source text of inline scripts, which need not be JSON.

use scraper::Html;
use url::Url;

use super::amount::Price;
use super::document::select_elements;
use super::structured::DeclaredPrice;
use super::text::Pattern;

const MAX_ASSIGNMENT_COUNT: usize = 500;

/// `price: 19.99`, `"salePrice": "19,99"` or Google's `ecomm_totalvalue`.
static PRICE_ASSIGNMENT: Pattern = Pattern::new(
    r#"(?-u) ([a-z_]{0,20} (?:price|totalvalue) [a-z_]{0,20}) \\?["']? \s* [:=] \s* \\?["']? ([0-9]+ (?:[.,][0-9]+)*)"#,
);
static OTHER_PRICE_KEY: Pattern =
    Pattern::new("old|orig|regular|compar|list|strike|start|max|ship|deliver");

static SHOPIFY_CURRENCY: Pattern =
    Pattern::new(r#"ShopifyAnalytics\.meta\.currency \s*=\s* ['"]([a-z]{3})"#);
static SHOPIFY_VARIANT: Pattern = Pattern::new(r#"\{"id":([0-9]+),"price":([0-9]{3,15}),"#);
/// The reduced price, then the regular one.
static ALIEXPRESS_PRICES: [Pattern; 2] = [
    Pattern::new(r#""formatedActivityPrice":"([^"]+)""#),
    Pattern::new(r#""formatedPrice":"([^"]+)""#),
];

/// The source of each inline script other than JSON-LD.
pub fn read_sources(document: &Html) -> impl Iterator<Item = &str> {
    select_elements(document, "script")
        .filter(|script| script.attr("type") != Some("application/ld+json"))
        .flat_map(|script| script.text())
}

/// Whether a script assigns `price`, in major or minor units, to a key that names a current price.
pub fn has_price(document: &Html, price: Price) -> bool {
    read_sources(document)
        .flat_map(|source| PRICE_ASSIGNMENT.get_regex().captures_iter(source))
        .take(MAX_ASSIGNMENT_COUNT)
        .map(|captures| captures.extract().1)
        .filter(|[key, _]| !OTHER_PRICE_KEY.is_match(key))
        .any(|[_, value]| {
            Price::parse(value, price.currency) == Some(price) || value.parse() == Ok(price.amount)
        })
}

/// The price in the page state of Shopify or AliExpress.
pub fn read_platform_price(document: &Html, url: &Url) -> Option<DeclaredPrice> {
    read_sources(document).find_map(|source| {
        read_shopify_price(source, url).or_else(|| read_aliexpress_price(source))
    })
}

/// Shopify states prices in hundredths, whatever the currency's minor unit.
fn read_shopify_price(source: &str, url: &Url) -> Option<DeclaredPrice> {
    let (_, product) = source.split_once(r#"var meta = {"product":"#)?;
    let (_, [currency]) = SHOPIFY_CURRENCY.get_regex().captures(source)?.extract();
    let variant_id = url.query_pairs().find(|(key, _)| key == "variant");
    let [_, hundredths] = SHOPIFY_VARIANT
        .get_regex()
        .captures_iter(product)
        .map(|captures| captures.extract().1)
        .find(|[id, _]| variant_id.as_ref().is_none_or(|(_, value)| value == id))?;
    let (integer, fraction) = hundredths.split_at(hundredths.len() - 2);
    Some(DeclaredPrice::new(
        &format!("{integer}.{fraction}"),
        Some(currency),
    ))
}

fn read_aliexpress_price(source: &str) -> Option<DeclaredPrice> {
    let (_, state) = source.split_once("window.runParams")?;
    let captures = ALIEXPRESS_PRICES
        .iter()
        .find_map(|pattern| pattern.get_regex().captures(state))?;
    Some(DeclaredPrice::new(&captures[1], None))
}
